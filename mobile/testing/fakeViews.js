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

/** Once its process has ended, it shows no source until it is mounted anew. */
function WebView({ source, onContentProcessDidTerminate, ...props }) {
  const [blank, setBlank] = useState(false);
  useEffect(() => {
    const { onWebProcessEnd } = phone.process;
    const end = () => {
      setBlank(true);
      onContentProcessDidTerminate?.({ nativeEvent: {} });
    };
    onWebProcessEnd.add(end);
    return () => onWebProcessEnd.delete(end);
  });
  return createElement("RNCWebView", {
    ...withoutAria(props),
    source: blank ? undefined : source,
  });
}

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
