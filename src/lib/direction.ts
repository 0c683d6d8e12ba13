/** A script named in the tag outranks the language's usual one. */
export function readsRightToLeft(language: string): boolean {
  if (/-(latn|cyrl|deva)\b/i.test(language)) return false;
  return /^(ar|ckb|dv|fa|he|iw|ps|sd|ug|ur|yi)\b|-(arab|hebr)\b/i.test(language);
}
