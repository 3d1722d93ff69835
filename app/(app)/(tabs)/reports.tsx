import { TabScreen } from '@/features/shell/TabScreen';
import { useWording } from '@/providers/WordingProvider';

export default function ReportsTab() {
  return <TabScreen title={useWording().t('common.tabReports')} />;
}
