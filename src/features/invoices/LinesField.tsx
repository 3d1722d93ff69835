import { invoiceTotals } from '@bakinama/core/invoice';
import { MAX_INVOICE_LINES } from '@bakinama/core/limits';
import type { InvoiceLine } from '@bakinama/core/records';
import { useState } from 'react';
import { useController } from 'react-hook-form';
import { View } from 'react-native';

import { FieldError } from '@/components/forms/FieldError';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { FigureLine } from '@/components/ui/FigureLine';
import { Text } from '@/components/ui/Text';
import type { Product } from '@/data/schema/trade';
import { useWording } from '@/providers/WordingProvider';

import { useProducts } from '../stock/queries';
import type { InvoiceFieldProps } from './invoice-form';
import { ItemChooser } from './ItemChooser';
import { LineRow } from './LineRow';
import { LineSheet } from './LineSheet';
import { StockWarning } from './StockWarning';

/** The line that is open in its sheet. A new one's index is one past the last. */
interface OpenLine {
  index: number;
  line: InvoiceLine;
  product?: Product;
}

export function LinesField({ control, kind }: InvoiceFieldProps) {
  const { t } = useWording();
  const {
    field: { value: lines, onChange },
    fieldState: { error },
  } = useController({ control, name: 'lines' });
  const products = useProducts(lines.flatMap(({ productId }) => productId ?? [])).data;
  const [open, setOpen] = useState<OpenLine | 'chooser' | null>(null);
  const close = () => setOpen(null);

  function renderLine(line: InvoiceLine, index: number) {
    const product = products?.find(({ id }) => id === line.productId);
    return (
      <LineRow key={index} line={line} onPress={() => setOpen({ index, line, product })}>
        {product && kind === 'sale' && <StockWarning product={product} lines={lines} />}
      </LineRow>
    );
  }

  function renderSheet({ index, ...opened }: OpenLine) {
    const withInstead = (...kept: InvoiceLine[]) => [
      ...lines.slice(0, index),
      ...kept,
      ...lines.slice(index + 1),
    ];
    function replace(...kept: InvoiceLine[]) {
      onChange(withInstead(...kept));
      close();
    }
    return (
      <LineSheet
        {...opened}
        kind={kind}
        otherLines={withInstead()}
        onKeep={replace}
        onRemove={index < lines.length ? replace : undefined}
        onClose={close}
      />
    );
  }

  return (
    <View className="gap-2">
      {lines.length > 0 && (
        <Card holdsRows>
          {lines.map(renderLine)}
          <View className="py-2">
            <FigureLine
              label={t('invoices.subtotal')}
              paisa={invoiceTotals({ lines, discountPaisa: 0 }).subtotalPaisa}
            />
          </View>
        </Card>
      )}
      {lines.length < MAX_INVOICE_LINES ? (
        <Button
          variant="secondary"
          icon="plus"
          label={t('invoices.addProduct')}
          onPress={() => setOpen('chooser')}
        />
      ) : (
        <Text size="small" tone="muted">
          {t('invoices.tooManyLines', { maxLines: MAX_INVOICE_LINES })}
        </Text>
      )}
      <FieldError messageKey={error?.message} />
      {open === 'chooser' ? (
        <ItemChooser
          kind={kind}
          onChoose={(line, product) => setOpen({ index: lines.length, line, product })}
          onClose={close}
        />
      ) : (
        open && renderSheet(open)
      )}
    </View>
  );
}
