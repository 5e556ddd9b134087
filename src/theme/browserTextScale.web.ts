/** React Native sizes are pixels on web, so the browser's font size setting is applied by hand. */
export const browserTextScale: number = parseFloat(getComputedStyle(document.documentElement).fontSize) / 16
