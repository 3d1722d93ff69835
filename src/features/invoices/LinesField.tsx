import { MAX_INVOICE_LINES } from '@bakinama/core/limits';
import type { InvoiceLine } from '@bakinama/core/records';
import { useState } from 'react';
import { useController } from 'react-hook-form';
import { View } from 'react-native';

import { FieldError } from '@/components/forms/FieldError';
import { Button } from '@/components/ui/Button';
import { Text } from '@/components/ui/Text';
import { useWording } from '@/providers/WordingProvider';

import type { InvoiceFieldProps } from './invoice-form';
import { ItemChooser } from './ItemChooser';
import { LinesCard, type PlacedLine } from './LinesCard';
import { LineSheet } from './LineSheet';

export function LinesField({ control, kind }: InvoiceFieldProps) {
  const { t } = useWording();
  const {
    field: { value: lines, onChange },
    fieldState: { error },
  } = useController({ control, name: 'lines' });
  const [open, setOpen] = useState<PlacedLine | 'chooser' | null>(null);
  const close = () => setOpen(null);

  function renderSheet({ index, ...opened }: PlacedLine) {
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
        onRemove={index < lines.length ? () => replace() : undefined}
        onClose={close}
      />
    );
  }

  return (
    <View className="gap-2">
      {lines.length > 0 && <LinesCard kind={kind} lines={lines} onOpen={setOpen} />}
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
