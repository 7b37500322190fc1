const preference = window.matchMedia('(prefers-reduced-motion: reduce)');

/** Reanimated has the same hook, but starting it would hold up the first screen. */
export const useReducedMotion = (): boolean => preference.matches;
