import { useWatch } from 'react-hook-form';

import { TextField } from '@/components/forms/TextField';
import { useWording } from '@/providers/WordingProvider';

import { contactForm, type ContactForm } from './contact-form';
import { RepeatWarning, type RepeatWarningProps } from './RepeatWarning';

interface IdentityFieldsProps extends Omit<RepeatWarningProps, 'field' | 'value'> {
  form: ContactForm;
}

function Repeats({ form, field, ...warning }: IdentityFieldsProps & { field: 'name' | 'phone' }) {
  const [typed, opened] = useWatch({ control: form.control, name: [field, 'opened'] });
  const value = contactForm.shape[field].safeParse(typed).data;
  const isAsSaved = warning.exceptId !== undefined && typed === opened[field];
  return value && !isAsSaved ? <RepeatWarning field={field} value={value} {...warning} /> : null;
}

/** What tells one person from another: name, number and address. */
export function IdentityFields(props: IdentityFieldsProps) {
  const { t } = useWording();
  const { control, setFocus } = props.form;
  return (
    <>
      <TextField
        control={control}
        name="name"
        label={t('common.name')}
        autoCapitalize="words"
        autoComplete="off"
        enterKeyHint="next"
        submitBehavior="submit"
        onSubmitEditing={() => setFocus('phone')}
      />
      <Repeats field="name" {...props} />
      <TextField
        control={control}
        name="phone"
        label={t('common.phone')}
        placeholder={t('common.optional')}
        inputMode="tel"
        autoComplete="off"
        enterKeyHint="next"
        submitBehavior="submit"
        onSubmitEditing={() => setFocus('address')}
      />
      <Repeats field="phone" {...props} />
      <TextField
        control={control}
        name="address"
        label={t('common.address')}
        placeholder={t('contacts.addressExample')}
      />
    </>
  );
}
