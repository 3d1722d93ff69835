import { randomUUID } from 'node:crypto';
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';

import { defaultSettings } from '@bakinama/core/records';
import { act, configure, fireEvent, render, screen } from '@testing-library/react-native';
import { registerRootComponent } from 'expo';
import { router } from 'expo-router';
import { DeviceEventEmitter, Keyboard, Platform } from 'react-native';

import { createWording } from '@/i18n/wording';

import '../../index';
import { sqlite } from '../device/sqlite-in-node';

const user = { ...defaultSettings, id: randomUUID(), phone: '+8801712345678', createdAt: 0 };
const replies = {
  '/auth/otp/request': { expiresInSeconds: 300, retryAfterSeconds: 0 },
  '/auth/otp/verify': { accessToken: 'access', refreshToken: 'refresh', invoiceMark: '', user },
  '/sync/pull': { changes: {}, until: 0, hasMore: false, serverTime: Date.now() },
};

const { t } = createWording(defaultSettings);

/** Something that each screen shows once it has read its data. */
const landmarks = {
  '/dues': 'dues.emptyTitle',
  '/cashbook': 'cash.closing',
  '/cash/new': 'cash.ownCategory',
  '/stock': 'stock.empty',
  '/products/new': 'stock.openingStock',
  '/invoices': 'invoices.empty',
  '/invoices/new?kind=sale': 'invoices.addProduct',
  '/reports': 'reports.costOfGoods',
  '/records': 'documents.makePdf',
  '/more': 'more.languageAndDigits',
  '/shops': 'shops.isOpen',
  '/books': 'books.add',
  '/backup': 'backup.syncNow',
  '/settings/reminders': 'reminders.sendTest',
  '/settings/sms-template': 'messages.preview',
  '/settings/printer': 'printer.title',
  '/settings/delete-account': 'account.deleteForever',
};

async function serverOfNewAccount(url) {
  const { origin, pathname } = new URL(url);
  const reply = origin === 'https://api.example.com' && replies[pathname];
  if (!reply) throw new TypeError('Network request failed');
  return Response.json(reply);
}

async function submit(label, text, button) {
  fireEvent.changeText(await screen.findByLabelText(label), text);
  fireEvent.press(screen.getByRole('button', { name: button }));
}

async function tap(name) {
  const [button] = await screen.findAllByRole('button', { name });
  fireEvent.press(button);
}

/** The note's keyboard has to go, because beside the keypad it leaves no room for the amount. */
async function returnFromNoteToAmount() {
  fireEvent(await screen.findByLabelText(t('common.note')), 'focus');
  jest.spyOn(Keyboard, 'isVisible').mockReturnValueOnce(true);
  const dismiss = jest.spyOn(Keyboard, 'dismiss');
  fireEvent(screen.getByLabelText(t('common.amount')), 'focus');
  expect(dismiss).toHaveBeenCalled();
}

async function returnToNumberWithBack() {
  await screen.findByLabelText(t('auth.code'));
  act(() => DeviceEventEmitter.emit('hardwareBackPress'));
  await tap(t('auth.sendCode'));
}

async function closeSearchWithBack() {
  await tap(t('entries.search'));
  act(() => DeviceEventEmitter.emit('hardwareBackPress'));
  expect(await screen.findByTestId('balance')).toBeOnTheScreen();
}

/** Text outside a Text shows in a browser, and is an error on a phone. */
function strayText(node) {
  if (typeof node === 'string') return [node];
  return node.type === 'Text' ? [] : (node.children ?? []).flatMap(strayText);
}

beforeAll(() => {
  jest.useFakeTimers();
  configure({ asyncUtilTimeout: 10_000 });
  globalThis.fetch = serverOfNewAccount;
  sqlite.folder = mkdtempSync(`${tmpdir()}/phone-`);
});

afterAll(() => rmSync(sqlite.folder, { recursive: true }));

// The long time limit is for a cold cache, when Babel compiles every route during the test.
test('the production entry starts in Bengali, records a credit and shows every main screen', async () => {
  const [PhoneApp] = registerRootComponent.mock.lastCall;
  render(<PhoneApp />);
  expect(await screen.findByText('বাকিনামা')).toBeOnTheScreen();

  await submit('মোবাইল নম্বর', '০১৭১২-৩৪৫৬৭৮', 'কোড পাঠান');
  if (Platform.OS === 'android') await returnToNumberWithBack();
  await submit('কোড', '১২৩৪৫৬', 'সাইন ইন করুন');
  await submit('দোকানের নাম', 'মোহন স্টোর', 'দোকান খুলুন');

  expect(await screen.findByText('ক্যাশ')).toBeOnTheScreen();

  await tap('নতুন কাস্টমার');
  await submit('নাম', 'রহিম', 'সেভ করুন');
  await tap('বাকি দিলাম');
  await returnFromNoteToAmount();
  for (const name of ['৫', 'গুণ', '৩', 'সেভ করুন']) await tap(name);

  expect(await screen.findByText('সেভ হয়েছে · পাবো ৳১৫.০০')).toBeOnTheScreen();
  if (Platform.OS === 'android') await closeSearchWithBack();

  for (const [path, key] of Object.entries(landmarks)) {
    act(() => router.navigate(path));
    expect(await screen.findAllByText(t(key))).not.toHaveLength(0);
    expect(strayText({ children: [screen.toJSON()].flat() })).toEqual([]);
  }
}, 300_000);
