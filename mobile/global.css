/* biome-ignore-all lint/suspicious/noUnknownAtRules: these are Tailwind directives */
@tailwind base;
@tailwind components;
@tailwind utilities;
