import { Loaded } from '@/components/feedback/Loaded';
import { Sheet } from '@/components/feedback/Sheet';
import { PeriodPicker } from '@/components/forms/PeriodPicker';
import { Balance } from '@/components/ui/Balance';
import { Card } from '@/components/ui/Card';
import { Row } from '@/components/ui/Row';
import { readStatement } from '@/data/reports/statement';
import { statementPaper } from '@/documents/statement';
import { useContact } from '@/features/contacts/queries';
import { usePeriod } from '@/hooks/use-period';
import { useSession, useToday } from '@/providers/contexts';
import { useWording } from '@/providers/WordingProvider';

import { PdfButtons } from './PdfButtons';
import { useStatementOutline } from './queries';
import { usePdf } from './use-pdf';

interface StatementSheetProps {
  contactId: string;
  onClose(): void;
}

/** Shares or prints a contact's statement. It opens on all time, so one tap sends everything. */
export function StatementSheet({ contactId, onClose }: StatementSheetProps) {
  const { t } = useWording();
  const { store } = useSession();
  const today = useToday();
  const [period, setPeriod] = usePeriod('all');
  const contact = useContact(contactId).data;
  const outline = useStatementOutline(contactId, period);
  const pdf = usePdf(async (wording) => {
    const statement = await store.read((db) => readStatement(db, contactId, period));
    return statementPaper(wording, statement, period, today);
  });

  return (
    <Sheet title={t('documents.statement')} onClose={onClose} footer={<PdfButtons {...pdf} />}>
      <PeriodPicker
        kinds={['all', 'month', 'year', 'custom']}
        value={period}
        onChange={setPeriod}
      />
      <Loaded query={outline}>
        {({ entryCount, closingPaisa }) =>
          contact && (
            <Card holdsRows>
              <Row
                icon="file-pdf-box"
                title={contact.name}
                subtitle={t('documents.entryCount', { count: entryCount })}
                trailing={<Balance paisa={closingPaisa} bookKind={contact.bookKind} />}
              />
            </Card>
          )
        }
      </Loaded>
    </Sheet>
  );
}
