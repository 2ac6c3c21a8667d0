/** A browser holds such files in memory only. */
export function forgetCacheFiles(): void {}
