jest.mock("expo-task-manager/build/ExpoTaskManager", () => require("./native/tasks"));

module.exports = jest.requireActual("expo-task-manager");
