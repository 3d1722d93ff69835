import { CODE_LENGTH } from '@bakinama/core/input/phone';
import type { InputProblem } from '@bakinama/core/input/problems';
import {
  MAX_ADDRESS_LENGTH,
  MAX_AMOUNT_PAISA,
  MAX_INVOICE_LINES,
  MAX_NAME_LENGTH,
  MAX_NOTE_LENGTH,
} from '@bakinama/core/limits';

import type { Catalog } from '../catalog';

/** The numbers that a field's error message may name. */
export const problemLimits = {
  maxTaka: MAX_AMOUNT_PAISA / 100,
  maxName: MAX_NAME_LENGTH,
  maxAddress: MAX_ADDRESS_LENGTH,
  maxNote: MAX_NOTE_LENGTH,
  maxLines: MAX_INVOICE_LINES,
  codeLength: CODE_LENGTH,
};

export const problems = {
  amountEmpty: { bn: 'টাকার পরিমাণ লিখুন', en: 'Enter an amount' },
  amountZero: { bn: 'টাকা শূন্যের বেশি হতে হবে', en: 'The amount must be more than zero' },
  amountDecimals: {
    bn: 'দশমিকের পরে দুই ঘরের বেশি হয় না',
    en: 'Use at most two digits after the point',
  },
  amountTooLarge: {
    bn: '৳{{maxTaka, number}}-এর বেশি লেখা যায় না',
    en: 'The most you can enter is ৳{{maxTaka, number}}',
  },
  quantityEmpty: { bn: 'পরিমাণ লিখুন', en: 'Enter a quantity' },
  quantityZero: { bn: 'পরিমাণ শূন্যের বেশি হতে হবে', en: 'The quantity must be more than zero' },
  quantityDecimals: {
    bn: 'দশমিকের পরে তিন ঘরের বেশি হয় না',
    en: 'Use at most three digits after the point',
  },
  quantityTooLarge: { bn: 'পরিমাণটা অনেক বেশি', en: 'That quantity is too large' },
  negative: { bn: 'বিয়োগ চিহ্ন ছাড়া লিখুন', en: 'Leave out the minus sign' },
  misplacedComma: {
    bn: 'কমা ঠিক জায়গায় নেই। দশমিক বোঝাতে বিন্দু (.) দিন',
    en: 'A comma is out of place. Use a point (.) for decimals',
  },
  misplacedSpace: { bn: 'সংখ্যার মাঝে ফাঁকা আছে', en: 'There is a space inside the number' },
  manyPoints: { bn: 'দশমিক বিন্দু একটাই হবে', en: 'Use only one decimal point' },
  notANumber: { bn: 'শুধু সংখ্যা লিখুন', en: 'Use digits only' },
  sumIncomplete: { bn: 'হিসাবে একটা সংখ্যা বাদ পড়েছে', en: 'A number is missing from the sum' },
  sumTooLong: { bn: 'হিসাবটা অনেক লম্বা, ভাগ করে লিখুন', en: 'The sum is too long. Do it in parts' },
  sumNegative: { bn: 'হিসাবের ফল শূন্যের কম', en: 'The sum comes to less than zero' },
  divideByZero: { bn: 'শূন্য দিয়ে ভাগ করা যায় না', en: 'You cannot divide by zero' },
  phoneEmpty: { bn: 'মোবাইল নম্বর লিখুন', en: 'Enter a mobile number' },
  phoneLetters: { bn: 'নম্বরে শুধু সংখ্যা থাকবে', en: 'A phone number has digits only' },
  phoneTooShort: { bn: 'নম্বরে সংখ্যা কম আছে', en: 'The number is too short' },
  phoneTooLong: { bn: 'নম্বরে সংখ্যা বেশি আছে', en: 'The number is too long' },
  phoneStart: {
    bn: 'নম্বর শূন্য দিয়ে শুরু করুন। বিদেশি হলে আগে + দিন',
    en: 'Start the number with a zero, or with + if it is foreign',
  },
  phoneInvalid: {
    bn: 'এই দেশের কোডে এমন নম্বর হয় না',
    en: 'The number does not fit its country code',
  },
  phoneNotMobile: { bn: 'বাংলাদেশের মোবাইল নম্বর দিন', en: 'Use a Bangladeshi mobile number' },
  codeLength: {
    bn: '{{codeLength, number}} সংখ্যার কোডটি লিখুন',
    en: 'Enter the {{codeLength, number}}-digit code',
  },
  nameBlank: { bn: 'নাম লিখুন', en: 'Enter a name' },
  nameTooLong: {
    bn: 'নাম {{maxName, number}} অক্ষরের মধ্যে রাখুন',
    en: 'Keep the name within {{maxName, number}} characters',
  },
  addressTooLong: {
    bn: 'ঠিকানা {{maxAddress, number}} অক্ষরের মধ্যে রাখুন',
    en: 'Keep the address within {{maxAddress, number}} characters',
  },
  noteTooLong: {
    bn: 'লেখা {{maxNote, number}} অক্ষরের মধ্যে রাখুন',
    en: 'Keep the text within {{maxNote, number}} characters',
  },
  dayTooFar: {
    bn: 'এক বছরের পরের তারিখ দেওয়া যায় না',
    en: 'The date cannot be more than a year ahead',
  },
} as const satisfies Catalog<InputProblem>;
