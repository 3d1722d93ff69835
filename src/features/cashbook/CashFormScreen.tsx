import { cashDirections } from '@bakinama/core/records';
import { zodResolver } from '@hookform/resolvers/zod';
import { without } from 'es-toolkit/array';
import { Controller, useForm } from 'react-hook-form';

import { ChoiceField } from '@/components/forms/ChoiceField';
import { DayPicker } from '@/components/forms/DayPicker';
import { TextField } from '@/components/forms/TextField';
import { goBack } from '@/components/layout/go-back';
import { Screen } from '@/components/layout/Screen';
import { Button } from '@/components/ui/Button';
import { IconButton } from '@/components/ui/IconButton';
import type { Book } from '@/data/schema/shops';
import { AmountField } from '@/features/calculator/AmountField';
import { useClockCheck } from '@/features/entries/use-clock-check';
import { changedValues } from '@/hooks/changed-values';
import { useDayName } from '@/hooks/use-day-name';
import { useLeaveGuard } from '@/hooks/use-leave-guard';
import { useSubmit } from '@/hooks/use-submit';
import { useTask } from '@/hooks/use-task';
import { useToday } from '@/providers/contexts';
import { useWording } from '@/providers/WordingProvider';
import { showToast } from '@/stores/feedback';

import { cashForm, type CashValues, type TypedCash } from './cash-form';
import { CategoryField } from './CategoryField';
import { useRecentCategories } from './queries';

interface CashFormScreenProps {
  title: string;
  book: Book;
  initial: TypedCash;
  onSave(values: CashValues, changed: Partial<CashValues>): Promise<unknown>;
  /** Given for an entry that already exists. */
  onDelete?(): Promise<void>;
}

export function CashFormScreen({ title, book, initial, onSave, onDelete }: CashFormScreenProps) {
  const { t, format } = useWording();
  const dayName = useDayName();
  const today = useToday();
  const { confirmToday } = useClockCheck();
  const recent = useRecentCategories(book.id, initial.direction).data ?? [];
  // The entry's own category is left out, so that its spelling can be corrected.
  const schema = cashForm(today, without(recent, initial.category));
  const form = useForm({ resolver: zodResolver(schema), defaultValues: initial });
  const allowLeaving = useLeaveGuard(form.formState.isDirty);
  const { control } = form;
  const isNew = !onDelete;

  function leave() {
    allowLeaving();
    goBack();
  }
  const [remove] = useTask(() => onDelete?.().then(leave));
  const [submit] = useSubmit(form, async (values) => {
    if (isNew && values.day === today && !(await confirmToday())) return 'stay';
    await onSave(values, changedValues(form, values));
    const detail = `${t(`cash.${values.direction}`)} ${format.money(values.amountPaisa)} · ${dayName(values.day)}`;
    showToast({ kind: 'success', message: t('common.saved'), detail });
    leave();
  });

  const directions = cashDirections.map((value) => ({ value, label: t(`cash.${value}`) }));
  return (
    <Screen
      title={title}
      subtitle={book.name}
      actions={
        !isNew && (
          <IconButton
            icon="delete-outline"
            variant="plainRed"
            label={t('common.delete')}
            onPress={remove}
          />
        )
      }
      footer={<Button label={t('common.save')} onPress={submit} className="flex-1" />}
    >
      {!isNew && (
        <ChoiceField
          control={control}
          name="direction"
          label={t('cash.direction')}
          options={directions}
        />
      )}
      <AmountField
        control={control}
        name="amountPaisa"
        label={t('common.amount')}
        autoFocus={isNew}
      />
      <CategoryField control={control} book={book} />
      <TextField
        control={control}
        name="note"
        label={t('common.note')}
        placeholder={t('common.optional')}
      />
      <Controller
        control={control}
        name="day"
        render={({ field, fieldState }) => (
          <DayPicker
            label={t('common.date')}
            value={field.value}
            onChange={field.onChange}
            error={fieldState.error?.message}
          />
        )}
      />
    </Screen>
  );
}
