import { create } from 'zustand';

import { isPartPaymentOfDue } from '@/data/dues/due';
import { useToday } from '@/providers/contexts';
import { useWording } from '@/providers/WordingProvider';
import type { Toast } from '@/stores/feedback';

import type { DatedContact } from './ContactDateSheet';

/** The contact whose next date is being chosen. The form that made the offer has closed by then. */
export const useAcceptedOffer = create<{ contact: DatedContact | null }>(() => ({ contact: null }));

/** Returns the function that gives a saved entry's toast its offer, after a part payment of a due. */
export function useNextDateOffer() {
  const { t } = useWording();
  const today = useToday();
  return (before: DatedContact, afterPaisa: number): Toast['offer'] =>
    isPartPaymentOfDue(before, afterPaisa, today)
      ? {
          label: t('dues.offerNextDate'),
          onPress: () => useAcceptedOffer.setState({ contact: before }),
        }
      : undefined;
}
