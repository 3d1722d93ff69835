import { dayOf, shiftDay } from '@bakinama/core/days';

import { addContact, updateContact } from '@/data/contacts/writes';
import { addEntry } from '@/data/entries/writes';
import type { Store } from '@/data/store/store';

import { DAYS, nth, past } from './past';

const names = `রহিম মিয়া, করিম শেখ, জামাল উদ্দিন, শফিক মাস্টার, সালমা বেগম, লক্ষ্মী রানী, মোহন দাস,
  রহিম মিয়া, আব্দুল কাদের, নাসরিন আক্তার, বাবুল ড্রাইভার, হাশেম চাচা, Rahim Store, মোঃ সোহেল রানা,
  ফাতেমা খাতুন, নির্মল সরকার, জসিম মিস্ত্রি, রোকেয়া ভাবি, আনোয়ার হোসেন, সুমন টেইলার্স, মিজানুর রহমান,
  শিউলি আপা, Tanvir Ahmed, ইউসুফ আলী, গোপাল সাহা, হালিমা খালা, রফিক চা-দোকান, দেলোয়ার হোসেন,
  পারভীন সুলতানা, জামাল উদ্দিন, কামরুল হাসান, মসজিদের ইমাম সাহেব`.split(/,\s+/);

const places = ['পূর্বপাড়া', 'স্কুল রোড', 'বাজারের পেছনে', 'নদীর ঘাট', 'রেল কলোনি'];
const goods = ['চাল ৫ কেজি', 'তেল, লবণ', null, 'ডাল, পেঁয়াজ', 'চিনি, চা পাতা', null, 'সাবান, ডিম'];
const takas = [360, 215, 80, 445, 170, 620, 135, 290, 55, 980, 240];
const daysUntilPayment = [0, null, -3, 5, null, 0, null, 1, null, -9, 14, null, null];

/** Returns the customers' ids. */
export async function fillCustomers(store: Store, bookId: string): Promise<string[]> {
  const ids: string[] = [];
  for (const [index, name] of names.entries()) {
    const contactId = await addContact(past(store, DAYS).storeThen, {
      bookId,
      name,
      phone: index % 6 === 5 ? null : `+8801700000${101 + index}`,
      address: nth(places, index),
      openingPaisa: index % 3 === 0 ? nth(takas, index) * 300 : 0,
    });

    let balancePaisa = 0;
    const gap = 3 + (index % 5);
    for (let visit = Math.floor((DAYS - 1 - index / 3) / gap); visit >= 0; visit--) {
      const { storeThen, dated } = past(
        store,
        visit * gap + Math.floor(index / 3),
        400 - index * 11,
      );
      const roundPaisa = Math.floor(balancePaisa / 150_00) * 100_00;
      const entry =
        (visit + index) % 4 === 1 && roundPaisa > 0
          ? { type: 'payment' as const, amountPaisa: index % 8 === 1 ? balancePaisa : roundPaisa }
          : {
              type: 'credit' as const,
              amountPaisa: nth(takas, visit + index) * 100,
              note: nth(goods, visit + index),
            };
      ({ balancePaisa } = await addEntry(storeThen, {
        contactId,
        purpose: 'regular',
        ...entry,
        ...dated,
      }));
    }

    const days = nth(daysUntilPayment, index);
    if (days !== null)
      await updateContact(store, contactId, { nextPayDate: shiftDay(dayOf(store.now()), days) });
    ids.push(contactId);
  }
  return ids;
}
