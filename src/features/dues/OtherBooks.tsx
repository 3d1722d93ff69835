import { sumBy } from 'es-toolkit/math';
import { ScrollView, View } from 'react-native';

import { Chip } from '@/components/ui/Chip';
import { SectionTitle } from '@/components/ui/SectionTitle';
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
    <View>
      <SectionTitle>{t('dues.otherBooks')}</SectionTitle>
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        className="-mx-5"
        contentContainerClassName="gap-2 px-5"
      >
        {allBooks.map(renderPointer)}
      </ScrollView>
    </View>
  );
}
