/** The web build keeps no copies: exports go straight to the browser. */
export function clearCache(): void {}
