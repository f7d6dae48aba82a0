const {
  act,
  fireEvent,
  render,
} = require("@testing-library/react-native/pure");
const { createElement: h } = require("react");
const { StyleSheet } = require("react-native");
const { Button } = require("./Button");
const { Sheet } = require("./Sheet");

const FINGER = { nativeEvent: { pageX: 100, pageY: 700 } };
const onPress = jest.fn();
const inSheet = (button) =>
  h(
    Sheet,
    { visible: true, title: "Devices", onClose() {} },
    h(Button, { label: "Sign out", onPress, ...button }),
  );

let screen;
const control = () => screen.getByRole("button", { name: "Sign out" });
const cover = () =>
  screen.queryByTestId("tap-cover", { includeHiddenElements: true });
const pass = (ms) => act(() => jest.advanceTimersByTime(ms));

beforeEach(() => {
  jest.useFakeTimers();
  onPress.mockClear();
  screen = render(inSheet());
});
afterEach(() => {
  pass(500);
  screen.unmount();
  jest.useRealTimers();
});

test("a tap's spot is covered for half a second, and again when its twin takes the place", () => {
  fireEvent.press(control(), FINGER);
  expect(StyleSheet.flatten(cover().props.style)).toMatchObject({
    left: 72,
    top: 672,
    width: 56,
    height: 56,
  });
  pass(500);
  expect(cover()).toBeNull();
  screen.rerender(inSheet({ key: "the next device" }));
  expect(cover()).not.toBeNull();
});

test("VoiceOver presses a covered control directly, unless it is busy, and covers nothing", () => {
  fireEvent.press(control(), FINGER);
  act(() => control().props.onAccessibilityTap());
  expect(onPress).toHaveBeenCalledTimes(2);
  pass(500);
  screen.rerender(inSheet({ busy: true }));
  expect(cover()).toBeNull();
  expect(control().props.onAccessibilityTap).toBeUndefined();
});
