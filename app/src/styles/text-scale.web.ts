const scale = parseFloat(getComputedStyle(document.documentElement).fontSize) / 16;

/** A browser does not apply its font size setting to sizes in pixels, so the app does. */
export function useTextScale() {
  return { chosen: scale, leftToApply: scale };
}
