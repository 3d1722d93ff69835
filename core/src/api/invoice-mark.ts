const LETTERS = 'ABCDEFGHIJKLMNOPQRSTUVWXYZ';

function letters(index: number): string {
  const carried = Math.floor(index / LETTERS.length);
  return (carried > 0 ? letters(carried - 1) : '') + LETTERS.charAt(index % LETTERS.length);
}

/** Empty for an account's first install, then B, C … Z, AA, AB … */
export function invoiceMarkAfter(earlierInstalls: number): string {
  return earlierInstalls === 0 ? '' : letters(earlierInstalls);
}
