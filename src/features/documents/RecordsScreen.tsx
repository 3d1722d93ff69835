import type { Period } from '@bakinama/core/days';

import { Banner } from '@/components/feedback/Banner';
import { Notice } from '@/components/feedback/Notice';
import { ProgressBar } from '@/components/feedback/ProgressBar';
import { PeriodPicker } from '@/components/forms/PeriodPicker';
import { Screen } from '@/components/layout/Screen';
import { Button } from '@/components/ui/Button';
import { isPersonalShop } from '@/data/workspace';
import { usePeriod } from '@/hooks/use-period';
import { useWorkspace } from '@/providers/contexts';
import { useWording } from '@/providers/WordingProvider';

import { NoRecords } from './NoRecords';
import { useVolumes } from './use-volumes';
import { VolumeCard } from './VolumeCard';

function Outcome({ volumes, percent, isMaking }: ReturnType<typeof useVolumes>) {
  const { t } = useWording();
  const hasNoShop = useWorkspace().shops.every(isPersonalShop);
  if (isMaking) {
    const title = t('documents.making');
    return (
      <Notice icon="file-pdf-box" title={title} message={t('documents.percent', { percent })}>
        <ProgressBar label={title} fraction={percent / 100} />
      </Notice>
    );
  }
  if (!volumes) {
    const hint = t(hasNoShop ? 'documents.personalRecordsHint' : 'documents.recordsHint');
    return <Notice icon="file-pdf-box" title={t('documents.allRecords')} message={hint} />;
  }
  if (volumes.length === 0) return <NoRecords />;
  return (
    <>
      <Banner
        tone="green"
        icon="check-circle-outline"
        message={`${t('documents.ready', { count: volumes.length })} ${t('documents.keepHint')}`}
      />
      {volumes.map((volume) => (
        <VolumeCard key={volume.number} {...volume} />
      ))}
    </>
  );
}

/** Download all records. */
export function RecordsScreen() {
  const { t } = useWording();
  const [period, setPeriod] = usePeriod('all');
  const job = useVolumes();

  function choose(chosen: Period) {
    job.reset();
    setPeriod(chosen);
  }

  const action = job.isMaking ? (
    <Button variant="secondary" label={t('common.cancel')} onPress={job.reset} className="flex-1" />
  ) : (
    <Button
      icon="download-outline"
      label={t('documents.makePdf')}
      onPress={() => job.make(period)}
      className="flex-1"
    />
  );
  return (
    <Screen title={t('more.download')} footer={job.volumes?.length ? null : action}>
      <PeriodPicker kinds={['all', 'month', 'year', 'custom']} value={period} onChange={choose} />
      <Outcome {...job} />
    </Screen>
  );
}
