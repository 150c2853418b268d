import type { Problems } from '@haulnote/contract/core/problem';
import { problemResolver } from '@haulnote/presentation/forms/problem.resolver';
import { useNavigation, useRoute } from '@react-navigation/native';
import { useCallback, useEffect, useRef, useState } from 'react';
import { useForm, type DefaultValues, type Path, type UseFormReturn } from 'react-hook-form';
import { v4 as uuid } from 'uuid';
import { ignore } from '../../core/async.util';
import type { Cancel } from '../../core/clock';
import {
  draftKept,
  draftsDropped,
  openFormChanged,
  type Draft,
} from '../../store/drafts/drafts.slice';
import type { DraftKey } from '../../store/drafts/drafts.storage';
import { saveErrorOf } from '../../sync/outbox.service';
import { useWorkspace } from '../app.context';

export interface RecordFormOptions<Values extends Draft> {
  /** Names the draft: a form opened with the same key continues it. A correction's ends in its record's id. */
  draftKey: DraftKey;
  /** The values of a fresh form. Give an `id` only when correcting a saved record. */
  blank(): Omit<Values, 'id'> & Partial<Draft>;
  /** Brings a stored draft up to date as its form opens. */
  resume?(draft: Values): Values;
  check(values: Values): Problems;
  /** Writes the record to the outbox. Gives false to keep the form open, as when it must ask first. */
  save(values: Values): Promise<false | void>;
  onSaved(): void;
}

export interface Submission {
  submit(): Promise<void>;
  isSaving: boolean;
  tries: number;
  saveError: 'invalid' | 'failed' | 'locked' | null;
  /** Set when the form opened on a draft. It erases that draft and closes the form. */
  clearDraft?(): void;
}

export interface RecordForm<Values extends Draft> extends Submission {
  form: UseFormReturn<Values>;
  isSaved: boolean;
  change(changes: Partial<Values>): void;
  /** Puts the draft on disk now. Await it before anything behind which Android may kill the app. */
  keepDraft(): Promise<void>;
}

const TYPING_PAUSE_MS = 300;

const isSameContent = (a: Draft, b: Draft): boolean =>
  JSON.stringify({ ...a, id: null }) === JSON.stringify({ ...b, id: null });

/** A form whose record has its id from the start, and whose draft survives leaving it or a kill. */
export const useRecordForm = <Values extends Draft>({
  draftKey,
  blank,
  resume = draft => draft,
  check,
  save,
  onSaved,
}: RecordFormOptions<Values>): RecordForm<Values> => {
  const { store, clock, device } = useWorkspace();
  const navigation = useNavigation();
  const [fresh] = useState(() => ({ id: uuid(), ...blank() }));
  const [resumed] = useState(() => {
    const stored = store.getState().drafts.byKey[draftKey];
    return stored && resume(stored as Values);
  });
  const form = useForm<Values>({
    defaultValues: (resumed ?? fresh) as DefaultValues<Values>,
    resolver: problemResolver(check),
    shouldFocusError: false,
  });
  const [failure, setFailure] = useState<Submission['saveError']>(null);
  const [isSaved, setIsSaved] = useState(false);
  const stage = useRef<'open' | 'saving' | 'spent'>('open');
  const wasTried = useRef(false);
  const { key } = useRoute();
  const { getValues, subscribe, trigger } = form;

  const keepDraft = useCallback(async () => {
    if (stage.current === 'spent') return;
    // A copy, since the store freezes what it is given and the form goes on changing its own.
    store.dispatch(draftKept({ key: draftKey, draft: JSON.parse(JSON.stringify(getValues())) }));
    await store.commit('drafts').catch(ignore);
  }, [draftKey, getValues, store]);

  useEffect(() => {
    let cancelPause: Cancel | null = null;
    const keepChanges = (): void => {
      if (!cancelPause) return;
      cancelPause();
      cancelPause = null;
      keepDraft();
    };
    const onChange = (): void => {
      // One field's change can mend another's problem, as a signature does for a missing acceptance.
      if (wasTried.current) trigger();
      cancelPause?.();
      cancelPause = clock.after(TYPING_PAUSE_MS, keepChanges);
    };
    const stops = [
      subscribe({ formState: { values: true }, callback: onChange }),
      device.foreground.subscribe(keepChanges),
      keepChanges,
    ];
    store.dispatch(
      openFormChanged(
        navigation.getState()?.routes.map(({ name, params }) => ({ name, params })) ?? null,
      ),
    );
    return () => {
      stops.forEach(stop => stop());
      // Behind the camera it is Android that closes the form, not the driver.
      if (!device.foreground.get()) return;
      store.dispatch(openFormChanged(null));
      if (isSameContent(getValues(), fresh)) store.dispatch(draftsDropped([getValues().id]));
    };
  }, [clock, device, fresh, getValues, keepDraft, navigation, store, subscribe, trigger]);

  const saveOnce = async (values: Values): Promise<void> => {
    if (stage.current !== 'open') return;
    stage.current = 'saving';
    setFailure(null);
    const outcome = await save(values).catch(error => {
      setFailure(saveErrorOf(error));
      return false;
    });
    stage.current = outcome === false ? 'open' : 'spent';
    setIsSaved(outcome !== false);
    // Closed during the wait for GPS, it must not close the screen beneath as well.
    const isOpen = navigation.getState()?.routes.some(route => route.key === key);
    if (outcome !== false && isOpen) onSaved();
  };

  const clearDraft = (): void => {
    if (stage.current !== 'open') return;
    stage.current = 'spent';
    store.dispatch(draftsDropped([getValues().id]));
    navigation.goBack();
  };

  const { errors, isSubmitting, submitCount } = form.formState;
  return {
    form,
    isSaved,
    change: changes => {
      for (const [name, value] of Object.entries(changes))
        form.setValue(name as Path<Values>, value as never);
    },
    keepDraft,
    clearDraft: resumed && clearDraft,
    submit: () => {
      wasTried.current = true;
      return form.handleSubmit(saveOnce)();
    },
    isSaving: isSubmitting,
    tries: submitCount,
    saveError: Object.keys(errors).length > 0 ? 'invalid' : failure,
  };
};
