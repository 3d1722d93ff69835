import { useLocalSearchParams } from 'expo-router';

import { goBack } from '@/components/layout/go-back';
import { readNextInvoiceNo } from '@/data/invoices/reads';
import { updateShop } from '@/data/shops';
import { isPersonalShop } from '@/data/workspace';
import { NotFoundScreen } from '@/features/shell/NotFoundScreen';
import { RecordScreen } from '@/features/shell/RecordScreen';
import { useRead } from '@/hooks/use-read';
import { useSession, useWorkspace } from '@/providers/contexts';
import { useWording } from '@/providers/WordingProvider';

import { ShopFormScreen } from './ShopFormScreen';

export function EditShopScreen() {
  const { t, format } = useWording();
  const { store } = useSession();
  const { id } = useLocalSearchParams<{ id: string }>();
  const shop = useWorkspace().shops.find((each) => each.id === id);
  const lowestFreeNo = useRead({ key: ['lowestFreeInvoiceNo', id], topics: ['Invoice'] }, (db) =>
    readNextInvoiceNo(db, { id, nextInvoiceNo: 1 }),
  );
  if (!shop) return <NotFoundScreen />;

  const title = t(isPersonalShop(shop) ? 'shops.yourName' : 'shops.editTitle');
  return (
    <RecordScreen title={title} query={lowestFreeNo}>
      {(lowest) => (
        <ShopFormScreen
          title={title}
          initial={{
            ...shop,
            address: shop.address ?? '',
            nextInvoiceNo: format.digits(Math.max(lowest, shop.nextInvoiceNo)),
          }}
          highestInvoiceNo={lowest - 1}
          onSave={(_values, changed) => updateShop(store, shop, changed)}
          onDone={goBack}
        />
      )}
    </RecordScreen>
  );
}
