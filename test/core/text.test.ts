import { initialOf } from '@bakinama/core/initial';
import { phonePart, searchKey } from '@bakinama/core/search';
import { letterClusters } from '@bakinama/core/text';
import fc from 'fast-check';

test.each([
  ['case, spaces and punctuation', "  RAHIM'S   Store. ", 'rahims store'],
  ['Bengali digits', 'দোকান ১২', 'দোকান 12'],
  ['the old spelling of ৎ', 'সত্\u200d', 'সৎ'],
  ['আ typed as two keys', 'অ\u09beলম', 'আলম'],
  ['ো typed as two signs', 'ম\u09c7\u09beহন', 'ম\u09cbহন'],
  ['both encodings of য়', 'মি\u09dfা', 'মিয\u09bcা'],
  ['joiners', 'র\u200d্যাব\u200c', 'র্যাব'],
  ['emoji', 'মা ❤️', 'মা'],
])('a search key folds %s', (_what, text, key) => {
  expect(searchKey(text)).toBe(key);
});

test('a search key keeps vowel signs', () => {
  expect(new Set(['চাল', 'চুল', 'চল'].map(searchKey)).size).toBe(3);
});

test.each([
  ['+৮৮০ ১৭১২-৩৪', '0171234'],
  ['008801712', '01712'],
  ['0012', '0012'],
  ['880', '880'],
  ['12', null],
  ['Rahim 678', null],
])('the part of a phone number in %j is %j', (typed, part) => {
  expect(phonePart(typed)).toBe(part);
});

test.each([
  ['লক্ষ্মী', ['ল', 'ক্ষ্মী']],
  ['স্টোর', ['স্টো', 'র']],
  ['নির্মাণ', ['নি', 'র্মা', 'ণ']],
  ['চাঁদ', ['চাঁ', 'দ']],
  ['র\u200d্যাব', ['র\u200d্যা', 'ব']],
  ['হক্\u200cক', ['হ', 'ক্\u200c', 'ক']],
  ['👩🏽‍🌾a', ['👩🏽‍🌾', 'a']],
  ['🇧🇩🇸🇦', ['🇧🇩', '🇸🇦']],
])('%s is cut only between its letter clusters', (text, clusters) => {
  expect(letterClusters(text)).toEqual(clusters);
});

test('letter clusters lose nothing', () => {
  fc.assert(
    fc.property(fc.string({ unit: 'binary' }), (text) => {
      expect(letterClusters(text).join('')).toBe(text);
    }),
  );
});

test.each([
  ['শ্রীকান্ত', 'শ্রী'],
  ['মোঃ রহিম', 'র'],
  ['Md.karim', 'K'],
  ['(বড়) মামা', 'ব'],
  ['মোহাম্মদ', 'মো'],
  ['❤️', '❤️'],
])('the initial of %s is %s', (name, initial) => {
  expect(initialOf(name)).toBe(initial);
});
