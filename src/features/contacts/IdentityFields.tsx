import { useFormState, useWatch } from 'react-hook-form';

import { TextField } from '@/components/forms/TextField';
import { useWording } from '@/providers/WordingProvider';

import { contactForm, type ContactForm } from './contact-form';
import { RepeatWarning, type RepeatWarningProps } from './RepeatWarning';

export interface IdentityFieldsProps extends Omit<RepeatWarningProps, 'field' | 'value'> {
  form: ContactForm;
  /** Where the keyboard's Next key leads from the address. */
  nextField?: 'opening';
}

function Repeats({ form, field, ...warning }: IdentityFieldsProps & { field: 'name' | 'phone' }) {
  const [typed, opened] = useWatch({ control: form.control, name: [field, 'opened'] });
  const value = contactForm.shape[field].safeParse(typed).data;
  const { isSubmitSuccessful } = useFormState({ control: form.control });
  const isAsSaved = isSubmitSuccessful || (warning.exceptId && typed === opened[field]);
  return value && !isAsSaved ? <RepeatWarning field={field} value={value} {...warning} /> : null;
}

/** What tells one person from another: name, number and address. */
export function IdentityFields({ nextField, ...props }: IdentityFieldsProps) {
  const { t } = useWording();
  const { control, setFocus } = props.form;

  function leadsTo(field: 'phone' | 'address' | 'opening') {
    const onSubmitEditing = () => setFocus(field);
    return { enterKeyHint: 'next', submitBehavior: 'submit', onSubmitEditing } as const;
  }

  return (
    <>
      <TextField
        control={control}
        name="name"
        label={t('common.name')}
        autoCapitalize="words"
        autoComplete="off"
        {...leadsTo('phone')}
      />
      <Repeats field="name" {...props} />
      <TextField
        control={control}
        name="phone"
        label={t('common.phone')}
        placeholder={t('common.optional')}
        inputMode="tel"
        autoComplete="off"
        {...leadsTo('address')}
      />
      <Repeats field="phone" {...props} />
      <TextField
        control={control}
        name="address"
        label={t('common.address')}
        placeholder={t('contacts.addressExample')}
        {...(nextField && leadsTo(nextField))}
      />
    </>
  );
}
