import { dayOf } from '@bakinama/core/days';
import type { InvoiceKind } from '@bakinama/core/records';
import { zodResolver } from '@hookform/resolvers/zod';
import { isEqual } from 'es-toolkit/predicate';
import { router } from 'expo-router';
import { useEffect, useState } from 'react';
import { useForm } from 'react-hook-form';
import { View } from 'react-native';

import { Banner } from '@/components/feedback/Banner';
import { Screen } from '@/components/layout/Screen';
import { Button } from '@/components/ui/Button';
import { saveInvoice } from '@/data/invoices/save';
import { AmountField } from '@/features/calculator/AmountField';
import { useClockCheck } from '@/features/entries/use-clock-check';
import { useDraftKeeper } from '@/hooks/use-draft';
import { useSubmit } from '@/hooks/use-submit';
import { useDevices, useSession, useWorkspace } from '@/providers/contexts';
import { useWording } from '@/providers/WordingProvider';
import { ask, showToast } from '@/stores/feedback';

import { contactNeeded, emptyInvoice, invoiceForm, type TypedInvoice } from './invoice-form';
import { LinesField } from './LinesField';
import { LiveTotals } from './LiveTotals';
import { PaidField } from './PaidField';
import { PartyField } from './PartyField';

interface InvoiceFormProps {
  title: string;
  kind: InvoiceKind;
  draftKey: string;
  draft: TypedInvoice;
}

export function InvoiceForm({ title, kind, draftKey, draft }: InvoiceFormProps) {
  const { t } = useWording();
  const { invoiceMark } = useSession().account;
  const { system } = useDevices();
  const { confirmToday } = useClockCheck();
  const shopId = useWorkspace().shop.id;
  const form = useForm({ resolver: zodResolver(invoiceForm(kind)), defaultValues: draft });
  const { control, subscribe, trigger } = form;
  const keeper = useDraftKeeper(draftKey, form);
  const [isRestored, setIsRestored] = useState(() => !isEqual(draft, emptyInvoice));
  const [isChoosingParty, setIsChoosingParty] = useState(false);

  // The rules span fields, so a change in one can put an error beside another, or take it away.
  useEffect(
    () =>
      subscribe({
        formState: { values: true },
        callback: ({ values }) => values.lines.length > 0 && void trigger(),
      }),
    [subscribe, trigger],
  );

  const [submit, isSaving] = useSubmit(form, async (values) => {
    if (!(await confirmToday(t('common.cancel')))) return 'stay';
    const date = keeper.store.now();
    const invoice = { ...values, shopId, kind, invoiceMark, date, day: dayOf(date) };
    const id = await saveInvoice(keeper.store, invoice);
    system.vibrate('success');
    showToast({ kind: 'success', message: t('invoices.saved') });
    router.replace(`/invoices/${id}`);
  });

  async function save() {
    await submit();
    if (!form.getFieldState('contactId').invalid) return;
    setIsChoosingParty(
      await ask({ title: t(contactNeeded(kind)), confirmLabel: t('invoices.choose') }),
    );
  }

  async function startOver() {
    const isConfirmed = await ask({
      title: t('invoices.startOverTitle'),
      message: t('common.discardMessage'),
      confirmLabel: t('common.discard'),
      isDestructive: true,
    });
    if (!isConfirmed) return;
    form.reset(emptyInvoice);
    setIsRestored(false);
    await keeper.discard();
  }

  const footer = (
    <View className="flex-1 flex-row flex-wrap gap-1">
      <LiveTotals control={control} />
      <Button label={t('common.save')} isBusy={isSaving} onPress={save} className="min-w-28 grow" />
    </View>
  );
  return (
    <Screen title={title} footer={footer}>
      {isRestored && (
        <Banner
          isCompact
          icon="history"
          message={t('invoices.draftRestored')}
          action={{ label: t('common.discard'), onPress: startOver }}
        />
      )}
      <PartyField
        control={control}
        kind={kind}
        isChoosing={isChoosingParty}
        onChoosingChange={setIsChoosingParty}
      />
      <LinesField control={control} kind={kind} />
      <AmountField
        control={control}
        name="discountPaisa"
        label={t('invoices.discount')}
        placeholder={t('common.optional')}
      />
      <PaidField control={control} />
    </Screen>
  );
}
