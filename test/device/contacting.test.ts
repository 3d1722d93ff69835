import { presentContactPickerAsync, requestPermissionsAsync } from 'expo-contacts/legacy';
import { isAvailableAsync, sendSMSAsync } from 'expo-sms';
import { Linking, Platform, Share } from 'react-native';

import { messenger } from '@/device/expo/messenger';
import { phoneBook } from '@/device/expo/phone-book';

jest.mock('expo-contacts/legacy', () => ({
  presentContactPickerAsync: jest.fn(),
  requestPermissionsAsync: jest.fn(),
}));
jest.mock('expo-sms', () => ({ isAvailableAsync: jest.fn(), sendSMSAsync: jest.fn() }));
jest.mock('react-native', () => ({
  Linking: { openURL: jest.fn() },
  Platform: {},
  Share: { share: jest.fn() },
}));

beforeEach(() => jest.resetAllMocks());

test('Android opens the picker only with permission, and iOS needs none', async () => {
  requestPermissionsAsync.mockResolvedValue({ granted: false });
  Platform.OS = 'android';
  expect(await phoneBook.pick()).toEqual({ status: 'denied' });
  expect(presentContactPickerAsync).not.toHaveBeenCalled();

  Platform.OS = 'ios';
  expect(await phoneBook.pick()).toEqual({ status: 'cancelled' });
});

test.each([
  [
    { name: 'রহিম', phoneNumbers: [{ number: '017' }, { number: '017' }, {}, { number: '018' }] },
    { name: 'রহিম', numbers: ['017', '018'] },
  ],
  [
    { firstName: 'Abdul', lastName: 'Karim' },
    { name: 'Abdul Karim', numbers: [] },
  ],
  [{ company: 'Shafiq Traders' }, { name: 'Shafiq Traders', numbers: [] }],
])('the contact %j is read as %j', async (contact, value) => {
  requestPermissionsAsync.mockResolvedValue({ granted: true });
  presentContactPickerAsync.mockResolvedValue(contact);
  expect(await phoneBook.pick()).toEqual({ status: 'picked', value });
});

test('the composer counts as opened unless the device or its SMS app is missing', async () => {
  isAvailableAsync.mockResolvedValueOnce(false).mockResolvedValue(true);
  expect(await messenger.composeSms('017', 'বাকি')).toBe(false);

  sendSMSAsync.mockRejectedValueOnce(new Error('No messaging application available'));
  expect(await messenger.composeSms('017', 'বাকি')).toBe(false);

  sendSMSAsync.mockResolvedValueOnce({ result: 'unknown' });
  expect(await messenger.composeSms('017', 'বাকি')).toBe(true);
  expect(sendSMSAsync).toHaveBeenLastCalledWith('017', 'বাকি');
});

test('text is shared as a message, and a call dials only the number', async () => {
  await messenger.shareText('বাকি ৳৩০০');
  expect(Share.share).toHaveBeenCalledWith({ message: 'বাকি ৳৩০০' });
  await messenger.call('+880 1712-345678#');
  expect(Linking.openURL).toHaveBeenCalledWith('tel:+8801712345678');
});
