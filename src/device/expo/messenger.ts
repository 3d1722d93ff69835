import { isAvailableAsync, sendSMSAsync } from 'expo-sms';
import { Linking, Share } from 'react-native';

import type { Messenger } from '../devices';
import { untilOpened } from './until-opened';

export const messenger: Messenger = {
  async composeSms(phone, text) {
    if (!(await isAvailableAsync())) return false;
    // An Android phone without an SMS app says that it is available, and then throws.
    return sendSMSAsync(phone, text).then(
      () => true,
      () => false,
    );
  },
  shareText: (message) => untilOpened(Share.share({ message })),
  call: (phone) => Linking.openURL(`tel:${phone.replace(/[^+\d]/g, '')}`),
};
