const tasks = new Map();

module.exports = { tasks, defineTask: (name, task) => void tasks.set(name, task) };
