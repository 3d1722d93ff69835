import which from 'which';

const NAMES = ['chromium', 'chromium-browser', 'google-chrome', 'google-chrome-stable', 'chrome'];

/** The program that CHROMIUM_PATH names, or else the first Chromium or Chrome on PATH. */
export function findChromium(): string {
  const names = process.env.CHROMIUM_PATH ? [process.env.CHROMIUM_PATH] : NAMES;
  for (const name of names) {
    const path = which.sync(name, { nothrow: true });
    if (path) return path;
  }
  throw new Error(
    `Chromium was not found (tried ${names.join(', ')}). Set CHROMIUM_PATH to its program.`,
  );
}
