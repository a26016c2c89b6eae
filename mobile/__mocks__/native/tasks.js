const { nativeModule } = require("./module");

/** The tasks that the phone will start, with their options. They outlast the app. */
const registered = new Map();
const running = new Map();
let lastEventId = 0;

const run = (taskName) =>
  new Promise((resolve) => {
    const eventId = String(++lastEventId);
    running.set(eventId, resolve);
    native.emit(native.EVENT_NAME, { data: {}, error: null, executionInfo: { eventId, taskName } });
  });

const native = nativeModule({
  EVENT_NAME: "TaskManager.executeTask",
  getStatusAsync: async () => 2,
  registerTaskAsync: async (name, options) => void registered.set(name, options),
  unregisterTaskAsync: async (name) => void registered.delete(name),
  isTaskRegisteredAsync: async (name) => registered.has(name),
  notifyTaskFinishedAsync: async (_name, { eventId, result }) => running.get(eventId)(result),
});

module.exports = {
  __esModule: true,
  default: native,
  registered,
  /** Runs every registered task as the phone does, and resolves to their results. */
  runTasks: () => Promise.all([...registered.keys()].map(run)),
};
