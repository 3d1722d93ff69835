import { expect } from '@playwright/test';

import { scheduledNotifications } from './tray';

export function dueRow(app, name) {
  return app.testId('due-row').filter({ hasText: name });
}

export function dueButton(app, name, label) {
  return dueRow(app, name).getByRole('button', { name: label, exact: true });
}

/** Assertions on the next notification, which is undefined when none is scheduled. */
export function expectNextDigest(page) {
  return expect.poll(async () => (await scheduledNotifications(page))[0]);
}

export function returnToApp(page) {
  return page.evaluate(() => document.dispatchEvent(new Event('visibilitychange')));
}
