import { zodResolver } from '@hookform/resolvers/zod';
import { isEqual } from 'es-toolkit/predicate';
import { useEffect, useEffectEvent, useState } from 'react';
import { useForm, useWatch, type PathValue } from 'react-hook-form';

import { goBack } from '@/components/layout/go-back';
import type { Store } from '@/data/store/store';
import { useDraftKeeper } from '@/hooks/use-draft';
import { useLeaveGuard } from '@/hooks/use-leave-guard';
import { useSubmit } from '@/hooks/use-submit';
import { useDevices } from '@/providers/contexts';
import { showToast, type Toast } from '@/stores/feedback';

import type { AmountName } from './AmountBox';
import { entrySchema, type TypedEntry, type ValidEntry } from './entry-form';
import { useClockCheck } from './use-clock-check';

export interface EntryEditing {
  draftKey: string;
  /** What the form holds until the user changes it. */
  untouched: TypedEntry;
  /** The contact's balance without this entry. */
  balancePaisa: number;
  /** Writes through `store`, and returns what to tell the user. */
  save(store: Store, values: ValidEntry): Promise<Toast>;
}

/** The entry form's state: what is typed, where the keypad points, its draft, and saving. */
export function useEntryEditor(editing: EntryEditing, draft: TypedEntry | null) {
  const { knownDay, confirmToday } = useClockCheck();
  const { system } = useDevices();
  const [untouched] = useState(editing.untouched);
  const [focus, setFocus] = useState<AmountName | 'note'>('amount');
  const [isPickingDay, setIsPickingDay] = useState(false);
  const [isRestored, setIsRestored] = useState(draft !== null);

  const form = useForm({
    resolver: zodResolver(entrySchema(knownDay, editing.balancePaisa)),
    defaultValues: draft ?? untouched,
  });
  const keeper = useDraftKeeper<TypedEntry>(editing.draftKey, form);
  const hasChanges = useWatch({
    control: form.control,
    compute: (typed: TypedEntry) => !isEqual(typed, untouched),
  });
  const allowLeaving = useLeaveGuard(hasChanges, keeper.discard);
  if (isRestored && !hasChanges) setIsRestored(false);
  const dropEmptyDraft = useEffectEvent(() => hasChanges || keeper.discard());
  useEffect(() => () => void dropEmptyDraft(), []);

  function set<Name extends keyof TypedEntry>(name: Name, value: PathValue<TypedEntry, Name>) {
    form.clearErrors(name);
    form.setValue(name, value);
  }

  const [submit] = useSubmit(form, async (values) => {
    if (values.day === null && !(await confirmToday())) {
      set('day', knownDay);
      setIsPickingDay(true);
      return 'stay';
    }
    const toast = await editing.save(keeper.store, values);
    system.vibrate('success');
    allowLeaving();
    goBack();
    showToast(toast);
  });

  function startOver() {
    form.reset(untouched);
    setFocus('amount');
  }

  return {
    form,
    set,
    submit,
    focus,
    setFocus,
    knownDay,
    isPickingDay,
    setIsPickingDay,
    isRestored,
    startOver,
    keepDraft: keeper.keepNow,
  };
}

export type EntryEditor = ReturnType<typeof useEntryEditor>;
