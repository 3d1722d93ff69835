import { sumBy } from 'es-toolkit/math';
import { ScrollView, View } from 'react-native';

import { Chip } from '@/components/ui/Chip';
import { Text } from '@/components/ui/Text';
import type { DueTotal } from '@/data/dues/reads';
import type { Book } from '@/data/schema/shops';
import { selectBooks, selectShop } from '@/data/workspace';
import { useTask } from '@/hooks/use-task';
import { useSession, useWorkspace } from '@/providers/contexts';
import { useWording } from '@/providers/WordingProvider';

interface OtherBooksProps {
  totals: DueTotal[];
}

/** Points to each other book that has dues. A tap opens that book, and its shop. */
export function OtherBooks({ totals }: OtherBooksProps) {
  const { t } = useWording();
  const { store } = useSession();
  const { shops, allBooks, ledgerBooks } = useWorkspace();
  const isInSelector = (book: Book) => ledgerBooks.some(({ id }) => id === book.id);
  const [open] = useTask((book: Book) =>
    isInSelector(book)
      ? selectBooks(store, { bookId: book.id })
      : selectShop(store, { shopId: book.shopId, bookId: book.id }),
  );
  if (totals.length === 0) return null;

  function nameOf(book: Book): string {
    const shop = shops.find(({ id }) => id === book.shopId);
    if (!shop || isInSelector(book)) return book.name;
    return book.isMain ? shop.name : `${shop.name}, ${book.name}`;
  }

  function renderPointer(book: Book) {
    const count = sumBy(totals, (total) => (total.bookId === book.id ? total.count : 0));
    if (count === 0) return null;
    const label = `${nameOf(book)} · ${t('dues.people', { count })}`;
    return <Chip key={book.id} icon="swap-horizontal" label={label} onPress={() => open(book)} />;
  }

  return (
    <View className="border-b border-line pb-1">
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        className="-mx-5"
        contentContainerClassName="items-center gap-2 px-5"
      >
        <Text size="small" tone="muted">
          {t('dues.otherBooks')}
        </Text>
        {allBooks.map(renderPointer)}
      </ScrollView>
    </View>
  );
}
