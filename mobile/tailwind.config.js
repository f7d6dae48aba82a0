const nativewind = require("nativewind/preset");
const defaultTheme = require("tailwindcss/defaultTheme");

// On iOS the preset adds a width named like our colour, so `border-hairline` would draw all four sides.
delete nativewind().theme?.extend?.borderWidth?.hairline;

// Only text is sized in rem: larger text should take the room, not wider margins.
const inPixels = (scale) =>
  Object.fromEntries(
    Object.entries(scale).map(([step, size]) => [
      step,
      size.endsWith("rem") ? `${Number.parseFloat(size) * 16}px` : size,
    ]),
  );

const isWeb = (process.env.NATIVEWIND_OS ?? "web") === "web";

// The phone has a font file for each weight. On the web one variable font holds all three.
const PHONE_TYPE = {
  fontFamily: {
    regular: ["Inter_400Regular"],
    strong: ["Inter_600SemiBold"],
    heavy: ["Inter_700Bold"],
  },
};
const INTER = ["Inter", "sans-serif"];
const WEB_TYPE = {
  fontFamily: { regular: INTER, strong: INTER, heavy: INTER },
  fontWeight: { regular: "400", strong: "600", heavy: "700" },
};

/** @type {import("tailwindcss").Config} */
module.exports = {
  content: ["./app/**/*.tsx", "./components/**/*.tsx", "./constants/*.ts"],
  presets: [nativewind],
  // The app is light only. "class" keeps NativeWind from following the system.
  darkMode: "class",
  theme: {
    spacing: inPixels(defaultTheme.spacing),
    borderRadius: inPixels(defaultTheme.borderRadius),
    extend: {
      colors: require("@bidcheck/contract/colors.json"),
      maxWidth: { column: "680px", form: "440px" },
      ...(isWeb ? WEB_TYPE : PHONE_TYPE),
    },
  },
};
