// Stand-ins for native code: each library's own where it ships one.

jest.mock("@react-native-async-storage/async-storage", () =>
  require("@react-native-async-storage/async-storage/jest/async-storage-mock"),
);
jest.mock("@react-native-community/netinfo", () =>
  require("@react-native-community/netinfo/jest/netinfo-mock"),
);
jest.mock(
  "react-native-safe-area-context",
  () => require("react-native-safe-area-context/jest/mock").default,
);
jest.mock("react-native-worklets", () => require("react-native-worklets/src/mock"));
jest.mock("react-native-reanimated", () => ({
  ...require("react-native-reanimated/mock"),
  useReducedMotion: () => false,
}));
jest.mock("expo-localization", () => ({ getLocales: jest.fn(() => [{ languageCode: "en" }]) }));

jest.mock("expo-crypto", () => ({
  getRandomValues: (array) => require("node:crypto").randomFillSync(array),
}));

jest.mock("expo-secure-store", () => {
  const items = new Map();
  // The keychain takes only such keys, and only strings.
  const checked = (key, value = "") => {
    if (!/^[\w.-]+$/.test(key) || typeof value !== "string") throw new Error("Invalid item");
    return key;
  };
  return {
    getItemAsync: jest.fn(async (key) => items.get(checked(key)) ?? null),
    setItemAsync: jest.fn(async (key, value) => void items.set(checked(key, value), value)),
    deleteItemAsync: async (key) => void items.delete(checked(key)),
  };
});

jest.mock("react-native-toast-message", () => ({
  __esModule: true,
  default: Object.assign(
    jest.fn(() => null),
    { show: jest.fn(), hide: jest.fn() },
  ),
}));
