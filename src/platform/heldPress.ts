/** On a phone a touch belongs to the control where it began, so its release presses nothing. */
export function ignoreRestOfPress(): void {}
