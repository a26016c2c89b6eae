module.exports = () => globalThis.standInHost.disconnect();
