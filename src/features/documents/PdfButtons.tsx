import { Button } from '@/components/ui/Button';
import { useIsCramped } from '@/hooks/use-is-cramped';
import { useWording } from '@/providers/WordingProvider';

import type { PdfActions } from './use-pdf';

/** Print and Share, for the footer of a sheet or a screen. */
export function PdfButtons({ share, print, isSharing, isPrinting }: PdfActions) {
  const { t } = useWording();
  const isCramped = useIsCramped();
  return (
    <>
      <Button
        variant="secondary"
        icon={isCramped ? undefined : 'printer-outline'}
        label={t('common.print')}
        isBusy={isPrinting}
        disabled={isSharing}
        onPress={print}
        className="flex-1"
      />
      <Button
        icon={isCramped ? undefined : 'share-variant-outline'}
        label={t('common.share')}
        isBusy={isSharing}
        disabled={isPrinting}
        onPress={share}
        className="flex-1"
      />
    </>
  );
}
