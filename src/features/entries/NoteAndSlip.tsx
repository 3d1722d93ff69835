import { useEffect } from 'react';
import { useController, useWatch } from 'react-hook-form';
import { Keyboard, View } from 'react-native';

import { FieldError } from '@/components/forms/FieldError';
import { Input } from '@/components/forms/Input';
import { PhotoButton } from '@/features/photos/PhotoButton';
import { useWording } from '@/providers/WordingProvider';

import type { EntryEditor } from './use-entry-editor';

interface NoteAndSlipProps {
  editor: EntryEditor;
}

export function NoteAndSlip({ editor }: NoteAndSlipProps) {
  const { t } = useWording();
  const { form, focus, setFocus, set, keepDraft } = editor;
  const {
    field: { ref, value, onChange },
    fieldState: { error },
  } = useController({ control: form.control, name: 'note' });
  const photoUrl = useWatch({ control: form.control, name: 'photoUrl' });

  useEffect(() => {
    if (focus !== 'note') return;
    const subscription = Keyboard.addListener('keyboardDidHide', () => {
      // Android's back button hides the keyboard, but leaves the note focused.
      Keyboard.dismiss();
      setFocus('amount');
    });
    return () => subscription.remove();
  }, [focus, setFocus]);

  return (
    <View>
      <View className="flex-row items-center gap-2">
        <View className="flex-1">
          <Input
            ref={ref}
            label={t('common.note')}
            placeholder={t('common.note')}
            value={value}
            onChangeText={onChange}
            onFocusChange={(isFocused) => isFocused && setFocus('note')}
            onSubmitEditing={() => setFocus('amount')}
            isInvalid={Boolean(error)}
            enterKeyHint="done"
          />
        </View>
        <PhotoButton
          label={t('entries.slip')}
          value={photoUrl}
          onChange={(url) => set('photoUrl', url)}
          keepDraft={keepDraft}
        />
      </View>
      <FieldError messageKey={error?.message} />
    </View>
  );
}
