// The files here stand in for the Kotlin and Swift halves of Expo's modules, and follow their source.
// Each package's own JavaScript runs over them.

/** A native module as JavaScript sees it: its members, and events. */
exports.nativeModule = (members) =>
  Object.assign(new globalThis.expo.NativeModule(), { __expo_module_name__: "Mock" }, members);

exports.isAndroid = require("react-native").Platform.OS === "android";
