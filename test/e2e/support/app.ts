import { randomInt } from 'node:crypto';

import { test as base, expect } from '@playwright/test';

import { createWording } from '@/i18n/wording';

import { lastCode, onHeadlessPhone } from '../../../dev/sample/headless-account';
import { addShop } from '../../support/shop';
import { look } from './look';

/** The app in one browser profile, worked as its user would: by what each control says. */
export function driveApp(page, locale, phone) {
  const { t, format } = createWording(locale);
  const apiUrl = process.env.API_URL;
  // While a sheet or dialog is open, only the topmost one can be used.
  const front = page.locator('#root, [aria-modal=true]').last();

  const app = {
    page,
    front,
    t,
    format,
    phone,
    button: (name) => front.getByRole('button', { name, exact: true }),
    row: (part) => front.getByRole('button', { name: part }),
    choice: (name) => front.getByRole('radio', { name, exact: true }),
    field: (name) => front.getByRole('textbox', { name, exact: true }),
    text: (text) => front.getByText(text).filter({ visible: true }),
    testId: (id) => front.getByTestId(id).filter({ visible: true }),
    toast: () => front.getByRole('status'),
    tap: (name) => app.button(name).click(),
    choose: (name) => app.choice(name).click(),
    fill: (name, text) => app.field(name).fill(text),
    tab: (name) => page.getByRole('tab', { name, exact: true }).click(),
    back: () => app.tap(t('common.back')),
    look: (name) => look(page, name),

    /** Starts the app, or kills it and starts it again, at an address. */
    async open(path = '/') {
      await page.goto(process.env.APP_URL + path);
      await page.getByRole('heading').first().waitFor({ timeout: 60_000 });
    },

    async signIn(number = phone) {
      if (page.url() === 'about:blank') await app.open();
      if (locale.language === 'en') await app.choose('English');
      await app.fill(t('common.phone'), number);
      await app.tap(t('auth.sendCode'));
      await app.field(t('auth.code')).waitFor();
      await app.fill(t('auth.code'), await lastCode(apiUrl, number));
      await app.tap(t('auth.signIn'));
    },

    /** Signs in as a new user and creates a shop, all through the screens. */
    async startFresh(name = 'মায়ের দোয়া স্টোর') {
      await app.signIn();
      await app.fill(t('shops.name'), name);
      await app.tap(t('shops.create'));
      await page.getByRole('tablist').waitFor();
    },

    /** Runs `job(session)` on another phone of this account, and backs it up. */
    onOtherPhone: (job) => onHeadlessPhone({ apiUrl, phone, locale }, job),

    /** Signs in to a shop that `fill` has written on another phone. Returns what it returned. */
    async startWith(fill) {
      const filled = await app.onOtherPhone(async (session) =>
        fill({ ...session, ...(await addShop(session.store)) }),
      );
      await app.signIn();
      await page.getByRole('tablist').waitFor({ timeout: 60_000 });
      return filled;
    },

    backedUp: () => expect(app.button(t('backup.nothingPending'))).toBeVisible(),
  };
  return app;
}

function collectComplaints(page, complaints) {
  page.on('pageerror', (error) => complaints.push(error.stack ?? String(error)));
  page.on('console', (message) => {
    // The browser itself reports each refused request, such as a wrong code.
    const isOwn = !message.text().startsWith('Failed to load resource');
    if (isOwn && ['error', 'warning'].includes(message.type())) complaints.push(message.text());
  });
}

export const test = base.extend({
  language: ['bn', { option: true }],
  textScale: [1, { option: true }],

  /** Everything that the console complained of. It must be empty when the test ends. */
  complaints: async ({ browser: _browser }, provide) => {
    const complaints = [];
    await provide(complaints);
    expect(complaints, 'the console').toEqual([]);
  },

  /** Installs the app in a new, empty browser profile, for this test's phone number. */
  install: async ({ browser, language, textScale, complaints }, provide) => {
    const phone = `017${randomInt(10_000_000, 100_000_000)}`;
    const locale = { language, digitStyle: language === 'bn' ? 'bn' : 'latin' };
    const profiles = [];
    await provide(async () => {
      const profile = await browser.newContext();
      profiles.push(profile);
      // A development server must not reload the page in the middle of a test.
      await profile.routeWebSocket(/./, () => undefined);
      await profile.addInitScript((scale) => {
        document.addEventListener('DOMContentLoaded', () => {
          document.documentElement.style.fontSize = `${scale * 100}%`;
        });
      }, textScale);
      const page = await profile.newPage();
      collectComplaints(page, complaints);
      return driveApp(page, locale, phone);
    });
    for (const profile of profiles) await profile.close();
  },

  app: async ({ install }, provide) => provide(await install()),
});

export { expect };
