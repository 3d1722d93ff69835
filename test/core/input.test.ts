import { createFormatter } from '@bakinama/core/format';
import { addressInput, dayInput, nameInput, noteInput } from '@bakinama/core/input/fields';
import {
  amountInput,
  optionalAmountInput,
  optionalQuantityInput,
  quantityInput,
} from '@bakinama/core/input/numbers';
import { codeInput, mobileInput, optionalPhoneInput } from '@bakinama/core/input/phone';
import { MAX_AMOUNT_PAISA } from '@bakinama/core/limits';
import fc from 'fast-check';

const format = createFormatter({ language: 'bn', digitStyle: 'bn' });

function reads(schema, value, forms) {
  test.each(forms)(`reads %j`, (typed) => expect(schema.parse(typed)).toBe(value));
}

function refuses(schema, formsByProblem) {
  for (const [problem, forms] of Object.entries(formsByProblem)) {
    test.each(forms.map((typed) => [typed.slice(0, 24), typed]))(
      `${problem}: %j`,
      (_start, typed) => {
        const messages = schema.safeParse(typed).error?.issues.map(({ message }) => message);
        expect(messages).toEqual([`problems.${problem}`]);
      },
    );
  }
}

describe('an amount', () => {
  reads(amountInput, 1250_50, [
    '1250.5',
    '১,২৫০.৫০',
    '৳ 1,250.50',
    '১2৫0.৫',
    '1250.50 tk',
    '১২৫০.৫০ টাকা',
    '1250.50/-',
    'Tk. 1250.50/=',
    '১২৫০.৫০/- টাকা',
    '\u200e 1250.50\u00a0',
  ]);
  reads(amountInput, 1_234_567_00, ['12,34,567', '1,234,567', '1234567.']);
  reads(amountInput, 19_99, ['19.99', '019.99']);
  reads(amountInput, 50, ['.5', '০.৫০']);
  reads(amountInput, MAX_AMOUNT_PAISA, ['৯৯,৯৯,৯৯,৯৯৯']);
  reads(optionalAmountInput, 0, ['', ' ', '০']);
  refuses(amountInput, {
    amountEmpty: ['', ' ', '৳'],
    amountZero: ['0', '০.০০'],
    negative: ['-5', '−৫', '৳-5'],
    misplacedComma: ['12,50', '1,2500', '1.250,50', '0,500'],
    misplacedSpace: ['12 50'],
    amountDecimals: ['1.234', '1.250'],
    manyPoints: ['1.2.3'],
    notANumber: ['1e3', '0x10', 'Infinity', '.', 'পাঁচশ', '5k'],
    amountTooLarge: ['1000000000', '999999999.01', '9'.repeat(100_000)],
  });

  test('reads back whatever the formatter writes', () => {
    fc.assert(
      fc.property(fc.integer({ min: 1, max: MAX_AMOUNT_PAISA }), (paisa) => {
        expect(amountInput.parse(format.money(paisa))).toBe(paisa);
        expect(amountInput.parse(format.typedAmount(paisa))).toBe(paisa);
      }),
    );
  });
});

describe('a quantity', () => {
  reads(quantityInput, 2.5, ['2.5', '২.৫', ' ২.5 ', '2 . 500']);
  reads(quantityInput, 1250, ['1,250', '১ ২৫০']);
  reads(quantityInput, 0.001, ['.001']);
  reads(optionalQuantityInput, null, ['']);
  refuses(quantityInput, {
    quantityEmpty: [''],
    quantityZero: ['০'],
    negative: ['-1'],
    misplacedSpace: ['2 5'],
    misplacedComma: ['2,5'],
    quantityDecimals: ['1.2345'],
    notANumber: ['1/2', '2 kg'],
    quantityTooLarge: ['1000000000'],
  });
});

describe.each([
  ['a number for sign-in', mobileInput],
  ['a contact’s number', optionalPhoneInput],
])('%s', (_name, schema) => {
  reads(schema, '+8801712345678', [
    '01712345678',
    '০১৭১২-৩৪৫৬৭৮',
    '+880 1712 345678',
    '8801712345678',
    '008801712345678',
    '1712345678',
    '+880 (0)1712–345678',
    '\u202a+880 1712-345678\u202c',
  ]);
  refuses(schema, {
    phoneTooShort: ['0171234567', '০১৭', '0', '+880'],
    phoneTooLong: ['017123456789', '0171234567801812345678', '02'.repeat(5000)],
    phoneLetters: ['01712abc678', 'O1712345678', 'নেই'],
  });
});

describe('a landline or a foreign number', () => {
  reads(optionalPhoneInput, '+88029553604', ['02-9553604', '+৮৮০ ২ ৯৫৫৩৬০৪']);
  reads(optionalPhoneInput, '+966501234567', ['+966 50 123 4567', '00966501234567']);
  reads(optionalPhoneInput, null, ['', ' ']);
  refuses(optionalPhoneInput, { phoneInvalid: ['+999 1234567'] });
  refuses(mobileInput, {
    phoneEmpty: [''],
    phoneNotMobile: ['02-9553604', '+966501234567', '01212345678'],
  });

  test.each(['+8801712345678', '+88029553604', '+12125550123'])('%s survives an edit', (stored) => {
    expect(optionalPhoneInput.parse(format.phone(stored))).toBe(stored);
  });
});

describe('a number with neither a zero nor a country code before it', () => {
  refuses(optionalPhoneInput, { phoneStart: ['712345678', '966501234567', '9553604'] });
});

describe('a code', () => {
  reads(codeInput, '012345', ['012345', '০১২৩৪৫', ' ০১২ 345 ']);
  refuses(codeInput, { codeLength: ['', '12345', '1234567', '12345a'] });
});

describe('text', () => {
  reads(nameInput, 'রহিম মিয়া', ['  রহিম \n মিয়া\u200f', 'রহিম মিয়া\0']);
  reads(nameInput, 'র\u200d্যাব', ['র\u200d্যাব']);
  reads(noteInput, null, [' \n']);
  refuses(nameInput, { nameBlank: ['', ' \u200b', '\u200c'], nameTooLong: ['ক'.repeat(61)] });
  refuses(addressInput, { addressTooLong: ['ক'.repeat(201)] });
  refuses(noteInput, { noteTooLong: ['ক'.repeat(501)] });
});

describe('a day', () => {
  reads(dayInput('2027-01-15'), '2028-01-15', ['2028-01-15']);
  refuses(dayInput('2027-01-15'), { dayTooFar: ['2028-01-16'] });
});
