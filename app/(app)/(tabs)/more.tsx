import { TabScreen } from '@/features/shell/TabScreen';
import { useWording } from '@/providers/WordingProvider';

export default function MoreTab() {
  return <TabScreen title={useWording().t('common.tabMore')} />;
}
