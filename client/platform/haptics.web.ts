const PATTERNS = { digit: [8], success: [30], warning: [30, 80, 30], error: [80, 60, 80] };

export function feel(what: keyof typeof PATTERNS): void {
  // Safari cannot vibrate, and Chrome complains if asked before the first tap.
  if (navigator.userActivation?.hasBeenActive) navigator.vibrate?.(PATTERNS[what]);
}
