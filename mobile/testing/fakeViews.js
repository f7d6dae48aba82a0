// Stand-ins for native views, after the libraries' source.
const { createElement, useEffect, useState } = require("react");
const { phone } = require("./phone");

/** Only React Native's core views translate `aria-` props. The testing library would read them on any. */
function withoutAria(props) {
  return Object.fromEntries(
    Object.entries(props).filter(([name]) => !name.startsWith("aria-")),
  );
}

exports.switchModule = () => {
  const Switch = jest.requireActual(
    "react-native/Libraries/Components/Switch/Switch",
  ).default;
  return {
    __esModule: true,
    default: (props) => createElement(Switch, withoutAria(props)),
  };
};

/** VoiceOver stops at one, unless a view around it hides it or speaks for it. */
exports.activityIndicatorModule = () => ({
  __esModule: true,
  default: (props) => createElement("ActivityIndicator", withoutAria(props)),
});

/** As in ScrollView.js, `animated` in the rectangle only silences a warning. */
exports.scrollViewModule = () => {
  const ScrollView = jest.requireActual(
    "@react-native/jest-preset/jest/mocks/ScrollView",
  ).default;
  return {
    __esModule: true,
    default: class extends ScrollView {
      scrollResponderZoomTo = (rectangle, animated) => {
        if (animated !== undefined && !("animated" in rectangle))
          throw new Error("The `animated` argument is deprecated");
        phone.zooms.push({ ...rectangle, animated: animated !== false });
      };
    },
  };
};

/**
 * Once its process has ended, it shows no source until it is mounted anew. After a failed load it
 * shows the library's debug text, also when it has an `onError`.
 */
function WebView({ source, onContentProcessDidTerminate, onError, ...props }) {
  const [blank, setBlank] = useState(false);
  const [failed, setFailed] = useState(false);
  useEffect(() => {
    const view = {
      end() {
        setBlank(true);
        onContentProcessDidTerminate?.({ nativeEvent: {} });
      },
      fail() {
        onError?.({ nativeEvent: { domain: "NSURLErrorDomain", code: -1100 } });
        setFailed(true);
      },
    };
    const { webViews } = phone.process;
    webViews.add(view);
    return () => webViews.delete(view);
  });
  return createElement(
    "RNCWebView",
    { ...withoutAria(props), source: blank ? undefined : source },
    failed && createElement("Text", null, "Error loading page"),
  );
}

/** The words that RCTViewComponentView.mm would give VoiceOver on this screen. It has none in Serbian. */
exports.wordedByReactNative = (screen) =>
  screen.UNSAFE_root.findAll(({ type }) => type === "View").flatMap(
    ({ props }) => {
      const role = props.role ?? props.accessibilityRole;
      const state = (name) =>
        props[`aria-${name}`] ?? props.accessibilityState?.[name];
      const checkable = state("checked") !== undefined;
      if (role === "switch" && checkable) return [];
      return [
        ["checkbox", "radio"].includes(role) && role,
        checkable && "checked",
        ...["expanded", "busy"].filter(state),
      ].filter(Boolean);
    },
  );

exports.webView = () => ({ WebView });

exports.keyboardController = () => ({
  ...require("react-native-keyboard-controller/jest"),
  KeyboardProvider({ preload = true, children }) {
    useEffect(() => {
      if (preload) phone.keyboardFlashed = true;
    }, [preload]);
    return children;
  },
});

/** Every animation ends at once. The library's own mock would load all of the library at each launch. */
exports.reanimated = () => ({
  __esModule: true,
  default: { View: require("react-native").View },
  useSharedValue(start) {
    let value = start;
    return { get: () => value, set: (next) => (value = next) };
  },
  useAnimatedStyle: (style) => style(),
  withTiming: (target) => target,
  withRepeat: (target) => target,
});

// FlashList draws nothing until the native side has measured it, and until then no row has a layout.
exports.flashList = () => ({
  FlashList: class extends require("react-native").FlatList {
    getLayout() {}
  },
});
