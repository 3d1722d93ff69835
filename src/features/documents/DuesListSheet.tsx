import { Loaded } from '@/components/feedback/Loaded';
import { Sheet } from '@/components/feedback/Sheet';
import { Card } from '@/components/ui/Card';
import { FigureLine } from '@/components/ui/FigureLine';
import { Text } from '@/components/ui/Text';
import { readDuesList } from '@/data/reports/dues-list';
import type { Book } from '@/data/schema/shops';
import { duesListPaper, duesListTitle, duesSides } from '@/documents/dues-list';
import { useSession, useToday } from '@/providers/contexts';
import { useWording } from '@/providers/WordingProvider';

import { PdfButtons } from './PdfButtons';
import { useDuesList } from './queries';
import { usePdf } from './use-pdf';

interface DuesListSheetProps {
  book: Book;
  onClose(): void;
}

/** Shares or prints everyone's balance in a book. */
export function DuesListSheet({ book, onClose }: DuesListSheetProps) {
  const { t } = useWording();
  const { store } = useSession();
  const today = useToday();
  const query = useDuesList(book);
  const pdf = usePdf(async (wording) =>
    duesListPaper(wording, await store.read((db) => readDuesList(db, book)), today),
  );

  return (
    <Sheet title={duesListTitle(t, book.kind)} onClose={onClose} footer={<PdfButtons {...pdf} />}>
      <Loaded query={query}>
        {(list) => (
          <Card>
            <Text strong>{book.name}</Text>
            {duesSides(t, list).map(({ label, paisa, tone }) => (
              <FigureLine key={tone} isPrivate label={label} paisa={paisa} tone={tone} />
            ))}
          </Card>
        )}
      </Loaded>
    </Sheet>
  );
}
