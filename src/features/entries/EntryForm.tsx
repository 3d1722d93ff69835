import { typeKey, type SumKey } from '@bakinama/core/calculator/keys';
import { useRef } from 'react';
import { useWatch } from 'react-hook-form';
import { ScrollView, View } from 'react-native';

import { Banner } from '@/components/feedback/Banner';
import { Screen } from '@/components/layout/Screen';
import { Avatar } from '@/components/ui/Avatar';
import { Button } from '@/components/ui/Button';
import type { ContactInBook } from '@/data/contacts/reads';
import { Keypad } from '@/features/calculator/Keypad';
import { DraftScreen } from '@/features/shell/DraftScreen';
import { ledgerTerms } from '@/i18n/ledger-terms';
import { useWording } from '@/providers/WordingProvider';

import type { AmountName } from './AmountBox';
import { AmountBoxes } from './AmountBoxes';
import type { TypedEntry } from './entry-form';
import { EntryChips } from './EntryChips';
import { entryTone } from './kinds';
import { NoteAndSlip } from './NoteAndSlip';
import { ResultingBalance } from './ResultingBalance';
import { useEntryEditor, type EntryEditing } from './use-entry-editor';

const KEYS = [
  ['7', '8', '9', '÷'],
  ['4', '5', '6', '×'],
  ['1', '2', '3', '−'],
  ['.', '0', 'erase', '+'],
] as const;

interface EntryFormProps extends EntryEditing {
  contact: ContactInBook;
}

function OpenForm({ contact, draft, ...editing }: EntryFormProps & { draft: TypedEntry | null }) {
  const { t, format } = useWording();
  const editor = useEntryEditor(editing, draft);
  const { form, focus, set } = editor;
  const [type, purpose] = useWatch({ control: form.control, name: ['type', 'purpose'] });
  const account = { bookKind: contact.bookKind, balancePaisa: editing.balancePaisa };
  const fields = useRef<ScrollView>(null);

  function press(name: AmountName, key: SumKey) {
    if (name === 'amount') fields.current?.scrollTo({ y: 0 });
    set(name, format.digits(typeKey(form.getValues(name) ?? '', key)));
  }

  return (
    <Screen
      title={ledgerTerms(t, contact.bookKind).entry({ type, purpose })}
      subtitle={contact.name}
      leading={<Avatar name={contact.name} photoUrl={contact.photoUrl} />}
      scrolls={false}
      footer={
        <Button
          label={t('common.save')}
          variant={entryTone(type)}
          onPress={editor.submit}
          className="flex-1"
        />
      }
    >
      <ScrollView
        ref={fields}
        keyboardShouldPersistTaps="handled"
        contentContainerClassName="gap-1 px-5 pb-1"
      >
        {editor.isRestored && (
          <Banner
            isCompact
            tone="red"
            icon="history"
            message={t('entries.draftRestored')}
            action={{ label: t('common.discard'), onPress: editor.startOver }}
          />
        )}
        <AmountBoxes editor={editor} />
        <EntryChips editor={editor} {...account} />
        <NoteAndSlip editor={editor} />
      </ScrollView>
      <View className="gap-1 border-t border-line px-5 pb-2 pt-1">
        <ResultingBalance control={form.control} {...account} />
        {focus !== 'note' && <Keypad rows={KEYS} onKey={(key) => press(focus, key)} />}
      </View>
    </Screen>
  );
}

/** The form for a new entry or an edit. It opens on its draft, if the app was ended over one. */
export function EntryForm(props: EntryFormProps) {
  return (
    <DraftScreen<TypedEntry> title={props.contact.name} draftKey={props.draftKey}>
      {(draft) => <OpenForm {...props} draft={draft} />}
    </DraftScreen>
  );
}
