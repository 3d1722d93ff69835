import { TabScreen } from '@/features/shell/TabScreen';
import { useWording } from '@/providers/WordingProvider';

export default function CashbookTab() {
  return <TabScreen title={useWording().t('common.tabCashbook')} />;
}
