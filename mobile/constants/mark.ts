/** The app's mark on a 96-unit square: a page with a folded corner, a line of text and a tick. */
export const MARK = {
  page: "M28 12h29l21 21v41a10 10 0 0 1-10 10H28a10 10 0 0 1-10-10V22a10 10 0 0 1 10-10z",
  fold: "M57 12l21 21H64a7 7 0 0 1-7-7z",
  strokes: "M31 32h14M33 58l10 10 20-21",
  strokeWidth: 7,
};
