import AsyncStorage from "@react-native-async-storage/async-storage";
import NetInfo from "@react-native-community/netinfo";
import { cleanupAsync, configure } from "@testing-library/react-native";
import * as SecureStore from "expo-secure-store";
import "react-native-gesture-handler/jestSetup";
import { serverCache } from "../../src/api/serverCache";
import { closeCache } from "../../src/store/cacheOnPhone";
import { closeStandIns } from "./standIn";

jest.mock("react-native-worklets", () => require("react-native-worklets/src/mock"));
jest.mock(
  "react-native-safe-area-context",
  () => require("react-native-safe-area-context/jest/mock").default,
);
jest.mock("expo-crypto", () => ({ randomUUID: require("node:crypto").randomUUID }));
jest.mock("expo-linking", () => ({ createURL: (path) => `tribalnews:/${path}` }));

// Android's pickers look for their native modules as soon as they are imported.
jest.mock("@react-native-community/datetimepicker/src/specs/NativeModuleDatePicker", () => ({}));
jest.mock("@react-native-community/datetimepicker/src/specs/NativeModuleTimePicker", () => ({}));
jest.mock(
  "@react-native-community/datetimepicker/src/specs/NativeModuleMaterialDatePicker",
  () => ({}),
);
jest.mock(
  "@react-native-community/datetimepicker/src/specs/NativeModuleMaterialTimePicker",
  () => ({}),
);

// Jest lays nothing out, so FlashList is told of a screen tall enough for a page of cards.
jest.mock("@shopify/flash-list/dist/recyclerview/utils/measureLayout", () => {
  const box = (height) => () => ({ x: 0, y: 0, width: 390, height });
  return {
    ...jest.requireActual("@shopify/flash-list/dist/recyclerview/utils/measureLayout"),
    measureParentSize: box(1500),
    measureFirstChildLayout: box(1500),
    measureItemLayout: box(100),
  };
});

configure({ asyncUtilTimeout: 20_000 });

// The app talks to a real server, whose replies arrive when they like and not inside `act`.
const logError = console.error;
console.error = (message, ...rest) => {
  if (!/not wrapped in act|not configured to support act/.test(String(message)))
    logError(message, ...rest);
};

afterEach(async () => {
  await cleanupAsync();
  await closeCache();
  await closeStandIns();
  serverCache.clear();
  await AsyncStorage.clear();
  SecureStore.clear();
  NetInfo.setConnected(true);
});
