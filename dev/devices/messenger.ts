import type { Messenger } from '@/device/devices';

import { isOn, receive } from '../tray/store';

export const messenger: Messenger = {
  async composeSms(phone, text) {
    if (isOn('noSmsApp')) return false;
    receive({ kind: 'sms', phone, text });
    return true;
  },
  shareText: async (text) => receive({ kind: 'sharedText', text }),
  call: async (phone) => receive({ kind: 'call', phone }),
};
