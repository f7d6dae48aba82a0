import { create } from "zustand";

const USUAL_PX = 16;

// React Native's `fontScale` is always 1 in a browser, and no event tells of a new text size.
const probe = document.createElement("div");
probe.style.cssText = "position:fixed;width:1rem;visibility:hidden";
document.body.append(probe);
const measure = (): number => probe.offsetWidth / USUAL_PX;

export const useTextScale: () => number = create<number>((set) => {
  new ResizeObserver(() => set(measure())).observe(probe);
  return measure();
});
