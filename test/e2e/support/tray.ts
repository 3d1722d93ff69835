import { expect } from '@playwright/test';

/** The names are the keys of SWITCH_LABELS in dev/tray/store.ts. */
export function setSwitch(page, name, on = true) {
  return page.evaluate(([name, on]) => window.devTray.setSwitch(name, on), [name, on]);
}

/** Newest first. The kinds are those of `Received` in dev/tray/store.ts. */
export function received(page, kind) {
  return page.evaluate(
    (kind) => window.devTray.getState().received.filter((item) => item.kind === kind),
    kind,
  );
}

/** Waits for something of this kind, and takes it out of the tray. */
export async function takeReceived(page, kind) {
  await expect
    .poll(() => received(page, kind), { message: `the tray receives: ${kind}`, timeout: 60_000 })
    .not.toHaveLength(0);
  return page.evaluate((kind) => {
    const { received } = window.devTray.getState();
    const oldest = received.findLast((item) => item.kind === kind);
    window.devTray.setState({ received: received.filter((item) => item !== oldest) });
    return oldest;
  }, kind);
}

/** Waits for a shared or printed PDF, and takes it with its bytes and the HTML it was made from. */
export async function takePdf(page) {
  const { action, fileName, url, htmlUrl } = await takeReceived(page, 'pdf');
  const html = await page.evaluate(async (url) => (await fetch(url)).text(), htmlUrl);
  const bytes = await page.evaluate(async (url) => (await fetch(url)).bytes(), url);
  return { action, fileName, html, bytes: Buffer.from(bytes) };
}

/** An index into PHONE_BOOK in dev/devices/phone-book.ts, or −1 to cancel the picker. */
export function setNextContact(page, nextContact) {
  return page.evaluate((nextContact) => void window.devTray.setState({ nextContact }), nextContact);
}

export function scheduledNotifications(page) {
  return page.evaluate(() => window.devTray.getState().scheduled);
}

export function shownNotifications(page) {
  return page.evaluate(() => window.devTray.getState().shown);
}

export function dropAlarms(page) {
  return page.evaluate(() => window.devTray.dropAlarms());
}

export async function tapNotification(page, { coldStart = false } = {}) {
  await Promise.all([
    coldStart && page.waitForEvent('load'),
    page.evaluate((coldStart) => window.devTray.tapNotification({ coldStart }), coldStart),
  ]);
}
