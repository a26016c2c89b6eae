const { tasks } = require("expo-task-manager");

const registered = new Set();

module.exports = {
  BackgroundTaskResult: { Success: 1, Failed: 2 },
  registerTaskAsync: async (name) => void registered.add(name),
  triggerTaskWorkerForTestingAsync: () =>
    Promise.all([...registered].map((name) => tasks.get(name)())),
};
