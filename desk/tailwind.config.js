import colors from "@bidcheck/contract/colors.json" with { type: "json" };

/** @type {import("tailwindcss").Config} */
export default {
  content: {
    relative: true,
    files: ["./{app,components,constants}/**/*.{ts,tsx}"],
  },
  theme: {
    extend: {
      colors,
      borderColor: { DEFAULT: colors.hairline },
      boxShadow: { lift: "0 1px 4px rgba(32, 34, 44, 0.06)" },
      fontFamily: { sans: ["Inter Variable", "sans-serif"] },
    },
  },
};
