import type { BookKind } from '@bakinama/core/records';
import { router } from 'expo-router';
import type { TFunction } from 'i18next';

import type { ButtonProps } from '@/components/ui/Button';
import { addLabelKey } from '@/features/contacts/contact-form';

/** The button that opens Add contact, starting from what a search did not find if that is given. */
export function addButton(t: TFunction, bookKind: BookKind, sought?: string): ButtonProps {
  return {
    icon: 'account-plus-outline',
    label: t(addLabelKey(bookKind)),
    onPress: () => router.navigate({ pathname: '/contacts/new', params: sought ? { sought } : {} }),
  };
}
