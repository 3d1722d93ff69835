import { bookKinds } from '@bakinama/core/records';
import { Fragment, useState } from 'react';

import { Screen } from '@/components/layout/Screen';
import { Badge } from '@/components/ui/Badge';
import { Card } from '@/components/ui/Card';
import { Row } from '@/components/ui/Row';
import { SectionTitle } from '@/components/ui/SectionTitle';
import type { Book } from '@/data/schema/shops';
import { booksOfKind } from '@/data/workspace';
import { useWorkspace } from '@/providers/contexts';
import { useWording } from '@/providers/WordingProvider';

import { BookSheet } from './BookSheet';

export function BooksScreen() {
  const { t } = useWording();
  const { allBooks, shop } = useWorkspace();
  const [editing, setEditing] = useState<{ book?: Book } | null>(null);
  const groups = bookKinds
    .map((kind) => ({ kind, books: booksOfKind(allBooks, { kind, shopId: shop.id }) }))
    .filter(({ books }) => books.length > 0);

  return (
    <Screen
      title={t('books.title')}
      subtitle={shop.name}
      floating={{ icon: 'plus', label: t('books.add'), onPress: () => setEditing({}) }}
    >
      {groups.map(({ kind, books }) => (
        <Fragment key={kind}>
          <SectionTitle>{t(`books.${kind}Kind`)}</SectionTitle>
          <Card holdsRows>
            {books.map((book) => (
              <Row
                key={book.id}
                title={book.name}
                trailing={book.archived && <Badge label={t('common.archived')} />}
                mark="pencil-outline"
                onPress={() => setEditing({ book })}
              />
            ))}
          </Card>
        </Fragment>
      ))}
      {editing && <BookSheet book={editing.book} onClose={() => setEditing(null)} />}
    </Screen>
  );
}
