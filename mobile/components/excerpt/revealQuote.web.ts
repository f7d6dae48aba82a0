/** A `ref` for an excerpt. It brings the quote into view, and again when the lines wrap anew. */
export function revealQuote(excerpt: HTMLElement | null): void {
  if (!excerpt) return;
  const sizes = new ResizeObserver(() => {
    if (!excerpt.isConnected) return sizes.disconnect();
    excerpt
      .querySelector("[data-testid=highlight]")
      ?.scrollIntoView({ block: "center" });
  });
  sizes.observe(excerpt);
}
