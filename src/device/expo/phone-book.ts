// The legacy picker asks Android for contacts by their type. The new one gives only an address,
// which is reported to open the wrong picker on Android 14.
import { presentContactPickerAsync, requestPermissionsAsync } from 'expo-contacts/legacy';
import { Platform } from 'react-native';

import type { PhoneBook } from '../devices';

export const phoneBook: PhoneBook = {
  async pick() {
    // Android's picker needs the permission and does not check for it. The one on iOS needs none.
    if (Platform.OS === 'android' && !(await requestPermissionsAsync()).granted) {
      return { status: 'denied' };
    }
    const contact = await presentContactPickerAsync();
    if (!contact) return { status: 'cancelled' };
    const numbers = (contact.phoneNumbers ?? []).flatMap(({ number }) => number ?? []);
    const nameParts = [contact.firstName, contact.middleName, contact.lastName];
    const name = contact.name || nameParts.filter(Boolean).join(' ') || (contact.company ?? '');
    return { status: 'picked', value: { name, numbers: [...new Set(numbers)] } };
  },
};
