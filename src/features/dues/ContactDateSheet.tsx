import type { Day } from '@bakinama/core/days';
import type { BookKind } from '@bakinama/core/records';

import { updateContact } from '@/data/contacts/writes';
import type { DatedBalance } from '@/data/dues/due';
import { useDayName } from '@/hooks/use-day-name';
import { useTask } from '@/hooks/use-task';
import { useSession } from '@/providers/contexts';
import { useWording } from '@/providers/WordingProvider';
import { showToast } from '@/stores/feedback';

import { PayDateSheet } from './PayDateSheet';

export interface DatedContact extends DatedBalance {
  id: string;
  name: string;
  bookKind: BookKind;
}

interface ContactDateSheetProps {
  contact: DatedContact;
  onClose(): void;
}

/** Picks a contact's payment date and saves it at once. */
export function ContactDateSheet({ contact, onClose }: ContactDateSheetProps) {
  const { t } = useWording();
  const { store } = useSession();
  const dayName = useDayName();
  const [save] = useTask(async (day: Day | null) => {
    await updateContact(store, contact.id, { nextPayDate: day });
    showToast({
      kind: 'success',
      message: day ? `${t('dues.dateSet')}: ${dayName(day)}` : t('dues.dateCleared'),
      detail: contact.name,
    });
  });
  return (
    <PayDateSheet
      value={contact.nextPayDate}
      bookKind={contact.bookKind}
      onChange={save}
      onClose={onClose}
    />
  );
}
