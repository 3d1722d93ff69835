import { TabScreen } from '@/features/shell/TabScreen';
import { useWording } from '@/providers/WordingProvider';

export default function LedgerTab() {
  return <TabScreen title={useWording().t('common.tabLedger')} />;
}
