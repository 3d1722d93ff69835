import { dayOf, shiftDay } from '@bakinama/core/days';
import { createStore } from 'zustand/vanilla';

import { archiveContact, updateContact } from '@/data/contacts/writes';
import { updateSettings } from '@/data/settings';
import { createScheduler } from '@/features/reminders/scheduler';

import { addShop, openShop } from '../support/shop';
import { addDue, en, record } from './support';

let shop, phone, sessionState, scheduler, stop;

beforeEach(async () => {
  jest.useFakeTimers();
  shop = await openShop();
  await updateSettings(shop.store, en.locale);
  phone = {
    scheduled: [],
    replaceAll: jest.fn(async (planned) => {
      phone.scheduled = planned.filter(({ fireAt }) => fireAt > shop.clock.now).slice(0, 64);
    }),
  };
  sessionState = createStore(() => ({ session: { store: shop.store }, isExpired: false }));
  launch();
});

afterEach(() => {
  stop();
  jest.useRealTimers();
});

function launch() {
  stop?.();
  scheduler = createScheduler(sessionState, phone);
  stop = scheduler.start();
}

async function settled() {
  await jest.runAllTimersAsync();
  return phone.scheduled;
}

test('600 customers with dates over 30 days miss no day on a phone that holds 64', async () => {
  for (let index = 0; index < 600; index++) await addDue(shop, `C${index}`, 100, 1 + (index % 30));

  const scheduled = await settled();

  for (let day = 1; day <= 30; day++) {
    const { fireAt, body } = scheduled[day - 1];
    expect(dayOf(fireAt)).toBe(shiftDay('2027-01-15', day));
    expect(body).toContain(en.format.money(day * 20 * 100_00));
  }
  expect(phone.replaceAll).toHaveBeenCalledTimes(1);
});

test('one digest covers every shop and the personal book', async () => {
  const { store, personalBookId } = shop;
  await addDue(shop, 'Rahim', 500, 1);
  await addDue({ store, ...(await addShop(store, 'Branch')) }, 'Karim', 300, 1);
  await addDue({ store, bookId: personalBookId }, 'Mama', -1000, 1);

  expect((await settled())[0].body).toBe(
    'To get today ৳800.00: Rahim ৳500.00, Karim ৳300.00\nTo pay today ৳1,000.00: Mama',
  );
});

test('the schedule follows dates, balances, names, time and language', async () => {
  const id = await addDue(shop, 'Rahim', 500, 1);
  await settled();

  await updateContact(shop.store, id, { nextPayDate: '2027-01-20' });
  expect(dayOf((await settled())[0].fireAt)).toBe('2027-01-20');
  await record(shop, id, 'payment', 200);
  expect((await settled())[0].body).toContain('৳300.00');
  await updateContact(shop.store, id, { name: 'রহিম' });
  expect((await settled())[0].body).toContain('রহিম');
  await updateSettings(shop.store, { reminderTime: '17:30' });
  expect((await settled())[0].fireAt).toBe(Date.parse('2027-01-20T17:30+06:00'));
  await updateSettings(shop.store, { language: 'bn', digitStyle: 'bn' });
  expect((await settled())[0].body).toBe('আজ পাবো ৳৩০০.০০: রহিম');
  await updateContact(shop.store, id, { nextPayDate: null });
  expect(await settled()).toEqual([]);
});

test('lend 2,000, get 1,500 and forgive the rest: no reminder', async () => {
  const id = await addDue({ store: shop.store, bookId: shop.personalBookId }, 'Mama', 0, 3);
  await record(shop, id, 'credit', 2000);
  await record(shop, id, 'payment', 1500);
  expect((await settled())[0].body).toContain('৳500.00');

  await record(shop, id, 'payment', 500, 'writeOff');
  expect(await settled()).toEqual([]);
});

test('an archived contact leaves the reminders', async () => {
  const id = await addDue(shop, 'Rahim', 500, 1);
  expect(await settled()).toHaveLength(60);
  await archiveContact(shop.store, id);
  expect(await settled()).toEqual([]);
});

test('dropped alarms are rebuilt on foreground, and on a launch a day after the date', async () => {
  await addDue(shop, 'Rahim', 500, 1);
  await settled();
  phone.scheduled = [];
  await scheduler.reapply();
  expect(phone.scheduled).toHaveLength(60);

  phone.scheduled = [];
  shop.clock.now = Date.parse('2027-01-17T08:00+06:00');
  launch();
  expect((await settled())[0]).toMatchObject({
    id: 'dues-2027-01-17',
    body: 'To get today ৳500.00: Rahim',
  });
});

test('a save does no scheduling, a flush does not wait, and a change without effect is skipped', async () => {
  await settled();
  phone.replaceAll.mockClear();

  await addDue(shop, 'Rahim', 500, 1);
  await jest.advanceTimersByTimeAsync(0);
  expect(phone.replaceAll).not.toHaveBeenCalled();
  await scheduler.flush();
  expect(phone.scheduled).toHaveLength(60);

  await addDue(shop, 'No date', 100, null);
  await settled();
  expect(phone.replaceAll).toHaveBeenCalledTimes(1);
});

test('a run that failed halfway is made again, even when the wanted schedule is the old one', async () => {
  const id = await addDue(shop, 'Rahim', 500, 1);
  await settled();
  phone.replaceAll.mockImplementationOnce(async () => {
    phone.scheduled = [];
    throw new Error('Too many alarms');
  });

  await record(shop, id, 'credit', 100);
  expect(await settled()).toEqual([]);
  await record(shop, id, 'payment', 100);
  expect(await settled()).toHaveLength(60);
});

describe('signing out', () => {
  const signOut = () => sessionState.setState({ session: null });

  beforeEach(async () => {
    await addDue(shop, 'Rahim', 500, 1);
    expect(await settled()).toHaveLength(60);
  });

  test('cancels, and a change that was waiting brings nothing back', async () => {
    await addDue(shop, 'Karim', 300, 1);
    signOut();
    await addDue(shop, 'Late', 300, 1);
    expect(await settled()).toEqual([]);
  });

  test('cancels after a run that the phone is still working on', async () => {
    phone.replaceAll.mockImplementationOnce(async (planned) => {
      signOut();
      await new Promise((resolve) => setTimeout(resolve, 5000));
      phone.scheduled = planned;
    });
    void scheduler.reapply();
    expect(await settled()).toEqual([]);
  });

  test('is finished by the next launch if the app was killed first', async () => {
    stop();
    signOut();
    launch();
    expect(await settled()).toEqual([]);
  });

  test('is not what an expired sign-in does', async () => {
    sessionState.setState({ isExpired: true });
    expect(await settled()).toHaveLength(60);
    launch();
    expect(await settled()).toHaveLength(60);
  });
});
