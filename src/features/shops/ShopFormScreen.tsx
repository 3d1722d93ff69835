import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';

import { TextField } from '@/components/forms/TextField';
import { Screen } from '@/components/layout/Screen';
import { Button } from '@/components/ui/Button';
import { isPersonalShop } from '@/data/workspace';
import { changedValues } from '@/hooks/changed-values';
import { useLeaveGuard } from '@/hooks/use-leave-guard';
import { useSubmit } from '@/hooks/use-submit';
import { useWording } from '@/providers/WordingProvider';

import { shopForm, type ShopValues, type TypedShop } from './shop-form';
import { ShopFields } from './ShopFields';

interface ShopFormScreenProps {
  title: string;
  initial: TypedShop;
  highestInvoiceNo?: number;
  onSave(values: ShopValues, changed: Partial<ShopValues>): Promise<unknown>;
  onDone(): void;
}

export function ShopFormScreen({
  title,
  initial,
  highestInvoiceNo,
  onSave,
  onDone,
}: ShopFormScreenProps) {
  const { t } = useWording();
  const form = useForm({
    resolver: zodResolver(shopForm(highestInvoiceNo)),
    defaultValues: initial,
  });
  const allowLeaving = useLeaveGuard(form.formState.isDirty);
  const { control } = form;

  const [submit] = useSubmit(form, async (values) => {
    await onSave(values, changedValues(form, values));
    allowLeaving();
    onDone();
  });

  return (
    <Screen
      title={title}
      footer={<Button label={t('common.save')} onPress={submit} className="flex-1" />}
    >
      {isPersonalShop(initial) ? (
        <TextField control={control} name="name" label={t('common.name')} />
      ) : (
        <>
          <ShopFields control={control} />
          <TextField
            control={control}
            name="invoicePrefix"
            label={t('shops.invoicePrefix')}
            autoCapitalize="characters"
            autoCorrect={false}
          />
          <TextField
            control={control}
            name="nextInvoiceNo"
            label={t('shops.nextInvoiceNo')}
            inputMode="numeric"
          />
        </>
      )}
    </Screen>
  );
}
