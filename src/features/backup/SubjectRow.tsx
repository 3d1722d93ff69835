import { Money } from '@/components/ui/Money';
import { Row } from '@/components/ui/Row';
import { categoryName } from '@/i18n/category-name';
import { ledgerTerms } from '@/i18n/ledger-terms';
import { useWorkspace } from '@/providers/contexts';
import { useWording } from '@/providers/WordingProvider';
import type { Subject } from '@/sync/subject';

/** The screen on which a row can be corrected. */
export function formOf({ table, row }: Subject): string {
  switch (table) {
    case 'User':
      return '/more';
    case 'Shop':
      return `/shops/${row.id}`;
    case 'Book':
      return '/books';
    case 'Contact':
      return `/contacts/${row.id}/edit`;
    case 'LedgerEntry':
      return `/entries/${row.id}/edit`;
    case 'EntryEdit':
      return `/entries/${row.entryId}/edit`;
    case 'CashEntry':
      return `/cash/${row.id}`;
    case 'Product':
      return `/products/${row.id}`;
    case 'StockMove':
      return `/products/${row.productId}`;
    case 'Invoice':
      return `/invoices/${row.id}`;
  }
}

function useSummary({ table, row, contactName }: Subject): { title: string; paisa?: number } {
  const { t } = useWording();
  const { allBooks } = useWorkspace();
  switch (table) {
    case 'LedgerEntry': {
      const kind = allBooks.find(({ id }) => id === row.bookId)?.kind ?? 'ledger';
      return {
        title: `${contactName ?? ''} · ${ledgerTerms(t, kind).entry(row)}`,
        paisa: row.amountPaisa,
      };
    }
    case 'CashEntry':
      return { title: categoryName(t, row.category), paisa: row.amountPaisa };
    case 'Invoice':
      return { title: row.number, paisa: row.totalPaisa };
    default:
      return { title: 'name' in row ? row.name : t(`backup.${table}`) };
  }
}

interface SubjectRowProps {
  subject: Subject;
  subtitle: string;
}

/** Names a synced row as the user knows it. */
export function SubjectRow({ subject, subtitle }: SubjectRowProps) {
  const { title, paisa } = useSummary(subject);
  return (
    <Row
      title={title}
      subtitle={subtitle}
      trailing={paisa !== undefined && <Money paisa={paisa} />}
    />
  );
}
