import type { Catalog } from '../catalog';

export const contacts = {
  addCustomer: { bn: 'নতুন কাস্টমার', en: 'Add customer' },
  addSupplier: { bn: 'নতুন সাপ্লায়ার', en: 'Add supplier' },
  addPerson: { bn: 'নতুন নাম যোগ করুন', en: 'Add person' },
  editTitle: { bn: 'তথ্য বদলান', en: 'Edit details' },
  role: { bn: 'কাস্টমার না সাপ্লায়ার', en: 'Customer or supplier' },
  customer: { bn: 'কাস্টমার', en: 'Customer' },
  supplier: { bn: 'সাপ্লায়ার', en: 'Supplier' },
  addressExample: { bn: 'পাড়া, বাড়ি বা বাজার', en: 'Area, house or market' },
  noDate: { bn: 'ঠিক করা নেই', en: 'Not set' },
  opening: { bn: 'আগের বাকি', en: 'Opening balance' },
  openingLoan: { bn: 'আগের ধার', en: 'Earlier loan' },
  openingSide: { bn: 'পাবো না দেবো', en: 'Who owes it' },
  saveAndNext: { bn: 'সেভ করে আরেকজন', en: 'Save and add next' },
  added: { bn: '{{name}} যোগ হয়েছে', en: '{{name}} was added' },

  import: { bn: 'ফোনবুক থেকে নিন', en: 'Import from contacts' },
  chooseNumber: { bn: 'কোন নম্বরটি নেবেন?', en: 'Which number?' },
  noNumber: {
    bn: 'ফোনবুকে এই নামে কোনো নম্বর নেই।',
    en: 'The phone book has no number for this name.',
  },
  phoneBookDenied: {
    bn: 'ফোনবুক দেখার অনুমতি নেই। সেটিংসে অনুমতি দিন, অথবা নিজে লিখুন।',
    en: 'The app may not read your contacts. Allow it in settings, or type the details.',
  },

  sameName: { bn: 'এই নাম খাতায় আগে থেকেই আছে', en: 'This name is already in the book' },
  samePhone: { bn: 'এই নম্বর খাতায় আগে থেকেই আছে', en: 'This number is already in the book' },
  repeatHint: {
    bn: 'একই মানুষ হলে নামে চাপ দিন।',
    en: 'Tap it if this is the same person.',
  },
  showAll: { bn: 'সবাইকে দেখুন', en: 'Show everyone' },

  deleted: { bn: '{{name}} মুছে ফেলা হয়েছে', en: '{{name}} was deleted' },
  archiveTitle: { bn: 'হিসাবটি সরিয়ে রাখবেন?', en: 'Archive this account?' },
  notSettled: { bn: 'হিসাব শূন্য না হলে মোছা যায় না।', en: 'Only a settled account can be deleted.' },
  archiveMessage: {
    bn: 'সরিয়ে রাখলে নামটি তালিকায় থাকবে না, তারিখও মনে করানো হবে না। টাকাটা মোট হিসাবে থাকবে।',
    en: 'An archived one leaves the list and reminders, and its balance stays in the totals.',
  },
  archived: { bn: '{{name}} সরিয়ে রাখা হয়েছে', en: '{{name}} was archived' },
  unarchived: { bn: '{{name}} আবার তালিকায় আছে', en: '{{name}} is back in the list' },

  chooseCustomer: { bn: 'কাস্টমার বাছুন', en: 'Choose a customer' },
  chooseSupplier: { bn: 'সাপ্লায়ার বাছুন', en: 'Choose a supplier' },
  search: { bn: 'নাম বা নম্বর খুঁজুন', en: 'Search name or number' },

  photo: { bn: 'ছবি', en: 'Photo' },
  addPhoto: { bn: '{{label}} যোগ করুন', en: '{{label}}: add' },
  changePhoto: { bn: '{{label}} দেখুন বা বদলান', en: '{{label}}: view or change' },
  viewPhoto: { bn: 'বড় করে দেখুন', en: 'View full size' },
  takePhoto: { bn: 'ছবি তুলুন', en: 'Take a photo' },
  pickPhoto: { bn: 'গ্যালারি থেকে নিন', en: 'Choose from gallery' },
  removePhoto: { bn: 'ছবি বাদ দিন', en: 'Remove photo' },
  cameraDenied: { bn: 'ক্যামেরার অনুমতি নেই', en: 'The app may not use the camera' },
  galleryDenied: { bn: 'গ্যালারির অনুমতি নেই', en: 'The app may not open the gallery' },
  photoOptional: { bn: 'ছবি ছাড়াও সেভ করা যাবে।', en: 'You can save without a photo.' },
  photoMissing: { bn: 'ছবিটি এখনো এই ফোনে আসেনি', en: 'This photo is not on this phone yet' },
  photoComing: { bn: 'নেট পেলে নিজে থেকেই চলে আসবে।', en: 'It will arrive once you are online.' },
} as const satisfies Catalog;
