import { compact } from 'es-toolkit/array';
import { router } from 'expo-router';

import { Row } from '@/components/ui/Row';
import { Text } from '@/components/ui/Text';
import type { ListedMove } from '@/data/products/reads';
import { useDayName } from '@/hooks/use-day-name';
import { quantityText } from '@/i18n/invoice-terms';
import { useWording } from '@/providers/WordingProvider';

/** For a move without a note. Every adjustment but the opening stock has one. */
const titles = {
  sale: 'invoices.sale',
  purchase: 'invoices.purchase',
  reversal: 'stock.reversal',
  adjust: 'stock.openingStock',
} as const;

interface MoveRowProps {
  move: ListedMove;
  unit: string;
}

export function MoveRow({ move, unit }: MoveRowProps) {
  const { t, format } = useWording();
  const dayName = useDayName();
  const { qtyDelta, invoiceId } = move;
  return (
    <Row
      isRuled
      title={move.note ?? t(titles[move.reason])}
      subtitle={compact([dayName(move.day), move.invoiceNumber]).join(' · ')}
      trailing={
        <Text strong>{(qtyDelta > 0 ? '+' : '') + quantityText(format, qtyDelta, unit)}</Text>
      }
      onPress={invoiceId ? () => router.navigate(`/invoices/${invoiceId}`) : undefined}
    />
  );
}
