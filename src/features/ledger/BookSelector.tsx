import { router } from 'expo-router';
import { View } from 'react-native';

import { Sheet } from '@/components/feedback/Sheet';
import { Button } from '@/components/ui/Button';
import { Row } from '@/components/ui/Row';
import { SectionTitle } from '@/components/ui/SectionTitle';
import { isPersonalShop, selectBooks, selectShop } from '@/data/workspace';
import { useTask } from '@/hooks/use-task';
import { useSession, useWorkspace } from '@/providers/contexts';
import { useWording } from '@/providers/WordingProvider';

import { useUnsettledBookIds } from './queries';

interface BookSelectorProps {
  onClose(): void;
}

/** Opens another ledger or personal book, or another shop. */
export function BookSelector({ onClose }: BookSelectorProps) {
  const { t } = useWording();
  const { store } = useSession();
  const { ledgerBooks, book: openBook, shops, shop: openShop, isPersonalOnly } = useWorkspace();
  const archivedIds = ledgerBooks.filter(({ archived }) => archived).map(({ id }) => id);
  const { data: unsettledIds = [] } = useUnsettledBookIds(archivedIds);
  const books = ledgerBooks.filter(
    ({ id, archived }) => !archived || id === openBook.id || unsettledIds.includes(id),
  );
  const otherShops = shops.filter((shop) => shop.id !== openShop.id && !isPersonalShop(shop));

  const [choose] = useTask((choice: () => unknown) => {
    onClose();
    return choice();
  });

  function link(label: string, path: '/books' | '/shops') {
    const onPress = () => choose(() => router.navigate(path));
    return <Button variant="secondary" label={label} onPress={onPress} className="flex-1" />;
  }

  return (
    <Sheet
      title={t('books.choose')}
      onClose={onClose}
      footer={
        <>
          {link(t('books.title'), '/books')}
          {!isPersonalOnly && link(t('shops.title'), '/shops')}
        </>
      }
    >
      <View>
        {books.map(({ id, kind, name, archived }) => (
          <Row
            key={id}
            icon={kind === 'personal' ? 'account-heart-outline' : 'notebook-outline'}
            title={name}
            subtitle={[
              kind === 'personal' ? t('ledger.personalAbout') : openShop.name,
              ...(archived ? [t('common.archived')] : []),
            ].join(' · ')}
            mark={id === openBook.id ? 'check-circle' : undefined}
            onPress={() => choose(() => selectBooks(store, { bookId: id }))}
          />
        ))}
        {otherShops.length > 0 && <SectionTitle>{t('ledger.switchShop')}</SectionTitle>}
        {otherShops.map(({ id, name, address }) => (
          <Row
            key={id}
            icon="storefront-outline"
            title={name}
            subtitle={address}
            onPress={() => choose(() => selectShop(store, { shopId: id }))}
          />
        ))}
      </View>
    </Sheet>
  );
}
