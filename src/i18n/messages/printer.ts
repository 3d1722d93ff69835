import type { Catalog } from '../catalog';

export const printer = {
  title: { bn: 'থার্মাল প্রিন্টার', en: 'Thermal printer' },
  onlyLowEnergy: {
    bn: 'শুধু ব্লুটুথ লো এনার্জি (BLE) প্রিন্টার চলবে। ফোনের সেটিংসে পেয়ার করতে হবে না।',
    en: 'Only Bluetooth Low Energy (BLE) printers work. There is no need to pair in the phone’s settings.',
  },
  none: { bn: 'কোনো প্রিন্টার বেছে নেওয়া হয়নি', en: 'No printer chosen' },
  noneHint: {
    bn: 'প্রিন্টার চালু করে ফোনের কাছে রাখুন, তারপর খুঁজুন।',
    en: 'Switch the printer on, keep it near the phone, then search.',
  },
  scan: { bn: 'প্রিন্টার খুঁজুন', en: 'Find a printer' },
  change: { bn: 'অন্য প্রিন্টার খুঁজুন', en: 'Find another printer' },
  nearby: { bn: 'কাছের ডিভাইস', en: 'Nearby devices' },
  tapYours: { bn: 'আপনার প্রিন্টারের নামে চাপ দিন।', en: 'Tap your printer’s name.' },
  scanAgain: { bn: 'আবার খুঁজুন', en: 'Search again' },
  noneFound: { bn: 'কোনো প্রিন্টার পাওয়া যায়নি', en: 'No printer found' },
  chosen: { bn: 'চালান এই প্রিন্টারে ছাপা হবে', en: 'Invoices print here' },
  paperWidth: { bn: 'কাগজের মাপ', en: 'Paper width' },
  millimetres: { bn: '{{width, number}} মিমি', en: '{{width, number}} mm' },
  testPrint: { bn: 'টেস্ট প্রিন্ট', en: 'Test print' },
  testLine: {
    bn: 'দুই পাশের লেখা পুরো দেখা গেলে কাগজের মাপ ঠিক আছে।',
    en: 'If both edges are whole, the paper width is right.',
  },
  left: { bn: 'বাম', en: 'Left' },
  right: { bn: 'ডান', en: 'Right' },
  forget: { bn: 'এই প্রিন্টার বাদ দিন', en: 'Forget this printer' },
  printing: { bn: 'প্রিন্ট হচ্ছে', en: 'Printing' },
  printed: { bn: 'প্রিন্টারে পাঠানো হয়েছে', en: 'Sent to the printer' },
  setUp: { bn: 'প্রিন্টার যুক্ত করুন', en: 'Set up the printer' },
  pdfInstead: { bn: 'বদলে PDF শেয়ার করুন', en: 'Share the PDF instead' },
  notConnected: { bn: 'প্রিন্টার যুক্ত নেই', en: 'Printer not connected' },
  notConnectedHelp: {
    bn: 'প্রিন্টারটি চালু আর ফোনের কাছে আছে কি না দেখুন।',
    en: 'Check that the printer is on and near the phone.',
  },
  unpairedHelp: {
    bn: 'এই ফোনে এখনো কোনো প্রিন্টার বেছে নেওয়া হয়নি।',
    en: 'No printer has been chosen on this phone yet.',
  },
  denied: { bn: 'ব্লুটুথের অনুমতি নেই', en: 'Bluetooth permission is needed' },
  deniedHelp: {
    bn: 'সেটিংসে এই অ্যাপকে কাছের ডিভাইস খোঁজার অনুমতি দিন। পুরোনো অ্যান্ড্রয়েডে লোকেশনও চালু রাখতে হয়।',
    en: 'In settings, let this app find nearby devices. Older Android phones also need location on.',
  },
  bluetoothOff: { bn: 'ব্লুটুথ বন্ধ আছে', en: 'Bluetooth is off' },
  bluetoothOffHelp: {
    bn: 'ফোনের ব্লুটুথ চালু করে আবার চেষ্টা করুন।',
    en: 'Switch on the phone’s Bluetooth and try again.',
  },
  interrupted: { bn: 'প্রিন্ট মাঝপথে থেমে গেছে', en: 'Printing stopped halfway' },
  interruptedHelp: {
    bn: 'আবার প্রিন্ট করার আগে প্রিন্টারটি বন্ধ করে চালু করুন।',
    en: 'Switch the printer off and on before printing again.',
  },
} as const satisfies Catalog;
