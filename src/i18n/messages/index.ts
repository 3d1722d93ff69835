import { account } from './account';
import { auth } from './auth';
import { backup } from './backup';
import { books } from './books';
import { calculator } from './calculator';
import { cash } from './cash';
import { categories } from './categories';
import { common } from './common';
import { contacts } from './contacts';
import { documents } from './documents';
import { dues } from './dues';
import { entries } from './entries';
import { invoices } from './invoices';
import { ledger } from './ledger';
import { messages } from './messages';
import { more } from './more';
import { personal } from './personal';
import { printer } from './printer';
import { problems } from './problems';
import { reminders } from './reminders';
import { reports } from './reports';
import { shops } from './shops';
import { stock } from './stock';
import { terms } from './terms';

export const catalogs = {
  account,
  auth,
  backup,
  books,
  calculator,
  cash,
  categories,
  common,
  contacts,
  documents,
  dues,
  entries,
  invoices,
  ledger,
  messages,
  more,
  personal,
  printer,
  problems,
  reminders,
  reports,
  shops,
  stock,
  terms,
};
