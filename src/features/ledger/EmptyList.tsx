import type { BookKind } from '@bakinama/core/records';

import { Notice } from '@/components/feedback/Notice';
import type { ContactFilter } from '@/data/contacts/list';
import { useIsCramped } from '@/hooks/use-is-cramped';
import { useWording } from '@/providers/WordingProvider';

import { addButton } from './add-button';

interface EmptyListProps {
  bookKind: BookKind;
  isBookEmpty: boolean;
  typed: string;
  filter: ContactFilter;
}

/** Says why the list has no row, and what to do next. */
export function EmptyList({ bookKind, isBookEmpty, typed, filter }: EmptyListProps) {
  const { t } = useWording();
  const hasRoom = !useIsCramped();
  const isPersonal = bookKind === 'personal';
  if (typed) {
    return (
      <Notice
        icon="account-search-outline"
        title={t('common.nothingFound')}
        action={addButton(t, bookKind, typed)}
      />
    );
  }
  if (isBookEmpty) {
    return (
      <Notice
        icon={isPersonal ? 'account-heart-outline' : 'notebook-edit-outline'}
        title={t(isPersonal ? 'ledger.nobody' : 'ledger.noCustomers')}
        message={hasRoom ? t(isPersonal ? 'ledger.startPersonal' : 'ledger.startShop') : undefined}
        action={addButton(t, bookKind)}
      />
    );
  }
  // Everyone is archived, and the row that says so follows.
  if (filter === 'all') return null;
  return <Notice icon="check" title={t(`ledger.${filter}None`)} />;
}
