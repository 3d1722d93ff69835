import { entryTypes, type BookKind } from '@bakinama/core/records';
import { useState } from 'react';
import { useFormState, useWatch } from 'react-hook-form';
import { View } from 'react-native';

import { MenuSheet } from '@/components/feedback/MenuSheet';
import { CalendarSheet } from '@/components/forms/CalendarSheet';
import { FieldError } from '@/components/forms/FieldError';
import { Chip } from '@/components/ui/Chip';
import { isLoan, outstandingFor, type EntryKind } from '@/data/entries/kinds';
import { useDayName } from '@/hooks/use-day-name';
import { useIsCramped } from '@/hooks/use-is-cramped';
import { ledgerTerms } from '@/i18n/ledger-terms';
import { useToday } from '@/providers/contexts';
import { useWording } from '@/providers/WordingProvider';

import { BORROWING, entryIcons, entryTone, LENDING, paidNowLabels } from './kinds';
import type { EntryEditor } from './use-entry-editor';

/** What an entry that was saved with the wrong button may be changed into. */
function kindsLike({ purpose }: EntryKind): EntryKind[] {
  if (purpose === 'regular' || purpose === 'debt') return [...LENDING, ...BORROWING];
  return entryTypes.map((type) => ({ type, purpose }));
}

interface KindChipProps {
  value: EntryKind;
  bookKind: BookKind;
  onChange(kind: EntryKind): void;
}

function KindChip({ value, bookKind, onChange }: KindChipProps) {
  const { t } = useWording();
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <Chip icon="swap-vertical" label={t('entries.changeKind')} onPress={() => setIsOpen(true)} />
      {isOpen && (
        <MenuSheet
          title={t('entries.kind')}
          onClose={() => setIsOpen(false)}
          items={kindsLike(value).map((kind) => ({
            title: ledgerTerms(t, bookKind).entry(kind),
            icon: entryIcons[kind.type],
            tone: entryTone(kind.type),
            mark: kind.type === value.type && kind.purpose === value.purpose ? 'check' : undefined,
            onPress: () => onChange(kind),
          }))}
        />
      )}
    </>
  );
}

interface EntryChipsProps {
  editor: EntryEditor;
  bookKind: BookKind;
  balancePaisa: number;
}

/** The entry's date, and the one shortcut that suits its kind. */
export function EntryChips({ editor, bookKind, balancePaisa }: EntryChipsProps) {
  const { t, format } = useWording();
  const dayName = useDayName();
  const isCramped = useIsCramped();
  const today = useToday();
  const { form, set, setFocus, isPickingDay, setIsPickingDay } = editor;
  const { control } = form;
  const [type, purpose, day, paidNow] = useWatch({
    control,
    name: ['type', 'purpose', 'day', 'paidNow'],
  });
  const { errors } = useFormState({ control, name: 'day' });
  const kind = { type, purpose };
  const outstanding = outstandingFor(type, balancePaisa);

  function changeKind(chosen: EntryKind) {
    set('type', chosen.type);
    set('purpose', chosen.purpose);
  }

  function addPaidNow() {
    set('paidNow', '');
    setFocus('paidNow');
  }

  function shortcut() {
    if (form.getValues('original')) {
      return <KindChip value={kind} bookKind={bookKind} onChange={changeKind} />;
    }
    if (isLoan(kind)) {
      const isOffered = bookKind !== 'personal' && paidNow === null;
      return isOffered && <Chip icon="plus" label={t(paidNowLabels[type])} onPress={addPaidNow} />;
    }
    return (
      outstanding > 0 && (
        <Chip
          icon="check-all"
          label={t('entries.fullAmount')}
          onPress={() => set('amount', format.typedAmount(outstanding))}
        />
      )
    );
  }

  return (
    <View>
      <View className="flex-row flex-wrap gap-x-2">
        <Chip
          icon="calendar-outline"
          label={(isCramped ? '' : `${t('common.date')}: `) + dayName(day ?? today)}
          onPress={() => setIsPickingDay(true)}
        />
        {shortcut()}
      </View>
      <FieldError messageKey={errors.day?.message} />
      {isPickingDay && (
        <CalendarSheet
          title={t('common.date')}
          value={day ?? today}
          knownDay={editor.knownDay}
          onChange={(chosen) => set('day', chosen)}
          onClose={() => setIsPickingDay(false)}
        />
      )}
    </View>
  );
}
