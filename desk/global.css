/* biome-ignore-all lint/suspicious/noUnknownAtRules: these are Tailwind directives */
@tailwind base;
@tailwind components;
@tailwind utilities;

@layer base {
  body {
    @apply bg-canvas text-sm text-ink antialiased;
  }
  #root {
    @apply flex h-dvh flex-col;
  }
  :focus-visible {
    @apply outline outline-2 -outline-offset-1 outline-progress;
  }
  * {
    scrollbar-width: thin;
  }
}

@layer components {
  .card {
    @apply rounded-2xl bg-paper shadow-lift;
  }
  .field {
    @apply rounded-lg border border-outline bg-paper px-2.5 py-1.5 text-sm font-normal text-ink placeholder:text-muted;
  }
  .group-label {
    @apply text-xs font-semibold uppercase tracking-wide text-muted;
  }
}
