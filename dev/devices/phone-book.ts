import type { PhoneBook } from '@/device/devices';

import { isOn, trayStore } from '../tray/store';

/** Model-written, with numbers in the forms that phone books hold. */
export const PHONE_BOOK = [
  { name: 'জামাল উদ্দিন', numbers: ['+880 1712-345601'] },
  { name: 'Shafiq Traders', numbers: ['01812-345602', '+8801912345603', '02-9553604'] },
  { name: 'নাসরিন আপা', numbers: [] },
  {
    name: 'Kamal Hossain Electric Mistri Notun Bazar Boro Mosjider Pashe Gp New',
    numbers: ['01612345605', '+880 1612-345605'],
  },
];

export const phoneBook: PhoneBook = {
  async pick() {
    if (isOn('denyContacts')) return { status: 'denied' };
    const value = PHONE_BOOK[trayStore.getState().nextContact];
    return value ? { status: 'picked', value } : { status: 'cancelled' };
  },
};
