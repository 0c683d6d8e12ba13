/** A phone build already holds all its files, and its storage is never evicted. */
export function prepareOfflineUse(): void {}
