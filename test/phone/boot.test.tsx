import { randomUUID } from 'node:crypto';
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';

import { defaultSettings } from '@bakinama/core/records';
import { configure, fireEvent, render, screen } from '@testing-library/react-native';
import { registerRootComponent } from 'expo';

import '../../index';
import { sqlite } from '../device/sqlite-in-node';

const user = { ...defaultSettings, id: randomUUID(), phone: '+8801712345678', createdAt: 0 };
const replies = {
  '/auth/otp/request': { expiresInSeconds: 300, retryAfterSeconds: 0 },
  '/auth/otp/verify': { accessToken: 'access', refreshToken: 'refresh', invoiceMark: '', user },
  '/sync/pull': { changes: {}, until: 0, hasMore: false, serverTime: Date.now() },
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

beforeAll(() => {
  jest.useFakeTimers();
  configure({ asyncUtilTimeout: 10_000 });
  globalThis.fetch = serverOfNewAccount;
  sqlite.folder = mkdtempSync(`${tmpdir()}/phone-`);
});

afterAll(() => rmSync(sqlite.folder, { recursive: true }));

// The long time limit is for a cold cache, when Babel compiles every route during the test.
test('the production entry starts in Bengali, opens a new shop and records a credit', async () => {
  const [PhoneApp] = registerRootComponent.mock.lastCall;
  render(<PhoneApp />);
  expect(await screen.findByText('বাকিনামা')).toBeOnTheScreen();

  await submit('মোবাইল নম্বর', '০১৭১২-৩৪৫৬৭৮', 'কোড পাঠান');
  await submit('কোড', '১২৩৪৫৬', 'সাইন ইন করুন');
  await submit('দোকানের নাম', 'মোহন স্টোর', 'দোকান খুলুন');

  expect(await screen.findByText('ক্যাশ')).toBeOnTheScreen();

  await tap('নতুন কাস্টমার');
  await submit('নাম', 'রহিম', 'সেভ করুন');
  for (const name of ['বাকি দিলাম', '৫', 'গুণ', '৩', 'সেভ করুন']) await tap(name);

  expect(await screen.findByText('সেভ হয়েছে · পাবো ৳১৫.০০')).toBeOnTheScreen();
}, 300_000);
