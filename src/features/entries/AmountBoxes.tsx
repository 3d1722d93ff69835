import { useState } from 'react';
import { useWatch } from 'react-hook-form';

import { IconButton } from '@/components/ui/IconButton';
import { CalculatorSheet } from '@/features/calculator/CalculatorSheet';
import { useWording } from '@/providers/WordingProvider';

import { AmountBox, type AmountName } from './AmountBox';
import { paidNowLabels } from './kinds';
import type { EntryEditor } from './use-entry-editor';

interface AmountBoxesProps {
  editor: EntryEditor;
}

/** The amount with its calculator and, once it is asked for, the part that is paid now. */
export function AmountBoxes({ editor }: AmountBoxesProps) {
  const { t } = useWording();
  const { form, focus, setFocus, set, submit } = editor;
  const { control } = form;
  const [isCalculating, setIsCalculating] = useState(false);
  const hasPaidNow = useWatch({ control, name: 'paidNow' }) !== null;

  function boxFor(name: AmountName) {
    const onFocus = () => setFocus(name);
    return { control, name, isActive: focus === name, onFocus, onSubmitEditing: () => submit() };
  }

  function dropPaidNow() {
    set('paidNow', null);
    setFocus('amount');
  }

  return (
    <>
      <AmountBox
        {...boxFor('amount')}
        label={t('common.amount')}
        isSmall={hasPaidNow}
        button={
          <IconButton
            icon="calculator-variant-outline"
            label={t('calculator.title')}
            onPress={() => setIsCalculating(true)}
          />
        }
      />
      {hasPaidNow && (
        <AmountBox
          {...boxFor('paidNow')}
          isSmall
          label={t(paidNowLabels[form.getValues('type')])}
          button={<IconButton icon="close" label={t('common.cancel')} onPress={dropPaidNow} />}
        />
      )}
      {isCalculating && (
        <CalculatorSheet
          initial={form.getValues('amount')}
          onUse={(amount) => set('amount', amount)}
          onClose={() => setIsCalculating(false)}
        />
      )}
    </>
  );
}
