import { datedOn } from '@bakinama/core/days';
import { cashDirections } from '@bakinama/core/records';
import { useLocalSearchParams } from 'expo-router';
import { z } from 'zod';

import { addCashEntry } from '@/data/cash/writes';
import { useSession, useToday, useWorkspace } from '@/providers/contexts';
import { useWording } from '@/providers/WordingProvider';

import { CashFormScreen } from './CashFormScreen';

const params = z.object({
  direction: z.enum(cashDirections).catch('out'),
  day: z.iso.date().optional().catch(undefined),
});

export function NewCashScreen() {
  const { t } = useWording();
  const { store } = useSession();
  const { cashBook } = useWorkspace();
  const today = useToday();
  const { direction, day = today } = params.parse(useLocalSearchParams());
  return (
    <CashFormScreen
      title={t(direction === 'in' ? 'cash.newIn' : 'cash.newOut')}
      book={cashBook}
      initial={{ direction, amountPaisa: '', category: 'other', day, note: '' }}
      onSave={(values) =>
        addCashEntry(store, { ...values, ...datedOn(values.day, store.now()), bookId: cashBook.id })
      }
    />
  );
}
