/** @type {import("tailwindcss").Config} */
module.exports = {
  content: ["./app/**/*.tsx", "./components/**/*.tsx", "./constants/*.ts"],
  presets: [require("nativewind/preset")],
  // The app is light only. "class" keeps NativeWind from following the system.
  darkMode: "class",
  theme: {
    // In pixels: larger text should take the room, not wider margins.
    spacing: Object.fromEntries(
      Object.entries(require("tailwindcss/defaultTheme").spacing).map(
        ([step, size]) => [
          step,
          size.endsWith("rem") ? `${Number.parseFloat(size) * 16}px` : size,
        ],
      ),
    ),
    extend: {
      colors: require("./constants/colors.json"),
      maxWidth: { column: "680px", form: "440px" },
      fontFamily: {
        regular: ["Inter_400Regular"],
        strong: ["Inter_600SemiBold"],
        heavy: ["Inter_700Bold"],
      },
    },
  },
};
