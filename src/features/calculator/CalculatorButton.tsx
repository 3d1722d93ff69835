import { useState } from 'react';
import { Keyboard } from 'react-native';

import { IconButton } from '@/components/ui/IconButton';
import { useWording } from '@/providers/WordingProvider';

import { CalculatorSheet, type CalculatorSheetProps } from './CalculatorSheet';

/** Opens the calculator for the amount field that it sits in. */
export function CalculatorButton(props: Omit<CalculatorSheetProps, 'onClose'>) {
  const { t } = useWording();
  const [isOpen, setIsOpen] = useState(false);
  function open() {
    Keyboard.dismiss();
    setIsOpen(true);
  }
  return (
    <>
      <IconButton icon="calculator-variant-outline" label={t('calculator.title')} onPress={open} />
      {isOpen && <CalculatorSheet {...props} onClose={() => setIsOpen(false)} />}
    </>
  );
}
