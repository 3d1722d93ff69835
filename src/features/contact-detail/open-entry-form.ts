import { router } from 'expo-router';

import type { EntryKind } from '@/data/entries/kinds';

export function openEntryForm(contactId: string, { type, purpose }: EntryKind): void {
  router.navigate(`/contacts/${contactId}/entry?type=${type}&purpose=${purpose}`);
}
