import { planDigests } from '@/documents/messages/digests';

import { bn, en } from './support';

const at = (time) => Date.parse(`${time}+06:00`);
const due = (name, taka, day) => ({ name, balancePaisa: taka * 100, day });
const plan = (dues, now = '2027-01-15T08:00', wording = en) =>
  planDigests(wording, dues, { now: at(now), reminderTime: '09:00' });

test('without dates nothing is planned', () => {
  expect(plan([])).toEqual([]);
});

test('a digest says who and how much, and never nets the two sides', () => {
  const dues = [
    due('মামা', -1200, '2027-01-15'),
    ...[500, 400, 300, 200, 100].map((taka, index) => due('কখগঘঙ'[index], taka, '2027-01-02')),
  ];

  expect(plan(dues, undefined, bn)[0]).toMatchObject({
    fireAt: at('2027-01-15T09:00'),
    body: 'আজ পাবো ৳১,৫০০.০০: ক ৳৫০০.০০, খ ৳৪০০.০০, গ ৳৩০০.০০, আরও ২ জন\nআজ দেবো ৳১,২০০.০০: মামা',
  });
});

test('people join on their day and stay in the later digests', () => {
  const planned = plan([due('Karim', 700, '2027-01-18'), due('Rahim', 500, '2027-01-17')]);

  expect(planned).toHaveLength(60);
  expect(planned[0]).toMatchObject({
    fireAt: at('2027-01-17T09:00'),
    body: 'To get today ৳500.00: Rahim',
  });
  expect(new Set(planned.slice(1).map(({ body }) => body))).toEqual(
    new Set(['To get today ৳1,200.00: Karim ৳700.00, Rahim ৳500.00']),
  );
});

test.each(['09:00', '23:59'])(
  "at %s today's time has passed, and the first is tomorrow's",
  (time) => {
    const [first] = plan([due('Rahim', 500, '2027-01-15')], `2027-01-15T${time}`);
    expect(first.fireAt).toBe(at('2027-01-16T09:00'));
  },
);

test('a lone date many months ahead is reminded of without the app being opened again', () => {
  expect(plan([due('Mama', 5000, '2027-09-01')])[0].fireAt).toBe(at('2027-09-01T09:00'));
});
