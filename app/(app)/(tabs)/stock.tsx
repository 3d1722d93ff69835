import { TabScreen } from '@/features/shell/TabScreen';
import { useWording } from '@/providers/WordingProvider';

export default function StockTab() {
  return <TabScreen title={useWording().t('common.tabStock')} />;
}
