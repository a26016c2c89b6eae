const { registered, runTasks } = require("./native/tasks");

jest.mock("expo-background-task/build/ExpoBackgroundTaskModule", () => require("./native/tasks"));
jest.mock("expo", () => ({ ...jest.requireActual("expo"), isRunningInExpoGo: () => false }));

module.exports = {
  ...jest.requireActual("expo-background-task"),
  registered,
  triggerTaskWorkerForTestingAsync: runTasks,
};
