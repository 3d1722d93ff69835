import { linePaisa } from '@bakinama/core/money';
import type { InvoiceLine } from '@bakinama/core/records';

import { Money } from '@/components/ui/Money';
import { Row, type RowProps } from '@/components/ui/Row';
import { rateText } from '@/i18n/invoice-terms';
import { useFormat } from '@/providers/WordingProvider';

interface LineRowProps extends Pick<RowProps, 'onPress' | 'children'> {
  line: InvoiceLine;
}

export function LineRow({ line, ...row }: LineRowProps) {
  return (
    <Row
      isRuled
      title={line.name}
      subtitle={rateText(useFormat(), line)}
      trailing={<Money paisa={linePaisa(line.qty, line.unitPricePaisa)} />}
      mark={row.onPress && 'chevron-right'}
      {...row}
    />
  );
}
