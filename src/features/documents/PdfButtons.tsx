import { Button } from '@/components/ui/Button';
import { useWording } from '@/providers/WordingProvider';

import type { PdfActions } from './use-pdf';

/** Print and Share, for the footer of a sheet or a screen. */
export function PdfButtons({ share, print, isSharing, isPrinting }: PdfActions) {
  const { t } = useWording();
  return (
    <>
      <Button
        variant="secondary"
        icon="printer-outline"
        label={t('common.print')}
        isBusy={isPrinting}
        disabled={isSharing}
        onPress={print}
        className="flex-1"
      />
      <Button
        icon="share-variant-outline"
        label={t('common.share')}
        isBusy={isSharing}
        disabled={isPrinting}
        onPress={share}
        className="flex-1"
      />
    </>
  );
}
