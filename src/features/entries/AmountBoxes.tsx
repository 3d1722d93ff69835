import { useWatch } from 'react-hook-form';
import { Keyboard } from 'react-native';

import { IconButton } from '@/components/ui/IconButton';
import { CalculatorButton } from '@/features/calculator/CalculatorButton';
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
  const [amount, paidNow] = useWatch({ control, name: ['amount', 'paidNow'] });
  const hasPaidNow = paidNow !== null;

  function boxFor(name: AmountName) {
    function onFocus() {
      // Android leaves the note's keyboard up, and with the keypad it would hide the amount.
      if (Keyboard.isVisible()) Keyboard.dismiss();
      setFocus(name);
    }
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
        button={<CalculatorButton initial={amount} onUse={(result) => set('amount', result)} />}
      />
      {hasPaidNow && (
        <AmountBox
          {...boxFor('paidNow')}
          isSmall
          label={t(paidNowLabels[form.getValues('type')])}
          button={<IconButton icon="close" label={t('common.cancel')} onPress={dropPaidNow} />}
        />
      )}
    </>
  );
}
