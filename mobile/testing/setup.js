jest.mock("@react-native-async-storage/async-storage", () =>
  require("./fakes").asyncStorage(),
);
jest.mock("expo-secure-store", () => require("./fakes").secureStore());
jest.mock("expo-network", () => require("./fakes").network());
jest.mock("expo-localization", () => require("./fakes").localization());
jest.mock("expo-haptics", () => require("./fakes").haptics());
jest.mock("expo-clipboard", () => require("./fakes").clipboard());
jest.mock("expo-splash-screen", () => require("./fakes").splashScreen());
jest.mock("expo-file-system", () => require("./fakeFiles"));
jest.mock("expo-document-picker", () =>
  require("./fakeMedia").documentPicker(),
);
jest.mock("expo-image-picker", () => require("./fakeMedia").imagePicker());
jest.mock("expo-image-manipulator", () =>
  require("./fakeMedia").imageManipulator(),
);
jest.mock("expo-keep-awake", () => require("./fakeMedia").keepAwake());
jest.mock("expo-camera", () => require("./fakeMedia").camera());
jest.mock("expo-sharing", () => require("./fakeMedia").sharing());
jest.mock("expo-linking", () => require("./fakes").linking());
jest.mock("expo-notifications", () => require("./fakeNotifications").library());
jest.mock("react-native-webview", () => require("./fakeViews").webView());
jest.mock("react-native/Libraries/Components/ScrollView/ScrollView", () =>
  require("./fakeViews").scrollViewModule(),
);
jest.mock("react-native/Libraries/Components/Switch/Switch", () =>
  require("./fakeViews").switchModule(),
);
jest.mock(
  "react-native/Libraries/Components/ActivityIndicator/ActivityIndicator",
  () => require("./fakeViews").activityIndicatorModule(),
);
jest.mock("react-native/Libraries/AppState/AppState", () =>
  require("./fakes").appState(),
);
jest.mock("react-native-reanimated", () => require("./fakeViews").reanimated());
jest.mock("react-native-keyboard-controller", () =>
  require("./fakeViews").keyboardController(),
);
jest.mock(
  "react-native-safe-area-context",
  () => require("react-native-safe-area-context/jest/mock").default,
);
jest.mock("@shopify/flash-list", () => require("./fakeViews").flashList());

Object.defineProperty(globalThis, "fetch", {
  value: require("./fakes").fetch,
  configurable: true,
  writable: true,
});

const { killApp } = require("./app");
const { resetPhone } = require("./phone");

// A real server answers when it likes, so updates outside act() are expected.
globalThis.IS_REACT_ACT_ENVIRONMENT = false;

beforeEach(resetPhone);
afterEach(killApp);
