import { useNavigation, usePreventRemove, useRoute } from '@react-navigation/native';
import { omit } from 'es-toolkit/object';
import { isEqual } from 'es-toolkit/predicate';
import { useCallback, useEffect, useLayoutEffect, useRef, useState } from 'react';

import type { MessageKey } from '../i18n/translate';
import type { FieldFaults } from '../lib/records/check';
import { currentWording } from '../store/device';
import { draftKey, dropDraft, keepDraft, useDrafts } from '../store/drafts';
import { askToConfirm } from '../ui/sheets/questions';
import { attempt } from '../ui/toasts';

/** `faults` stay at their fields, `stay` keeps the editor open, and `leave` replaces going back. */
export type SaveOutcome = void | { faults: FieldFaults } | { stay: true } | { leave: () => void };

export interface EditorOptions<T> {
  /** The page's title, which also names the draft when it is offered back. */
  title: MessageKey;
  /** Plain JSON. A new record's id belongs in here, so that no repeat can save it twice. */
  initial: () => T;
  save: (value: T) => Promise<SaveOutcome>;
  photoFiles?: (value: T) => readonly string[];
}

export interface Editor<T> {
  title: MessageKey;
  value: T;
  /** Merges the patch and clears the faults of its fields. Its identity is stable. */
  change: (patch: Partial<T> | ((value: T) => Partial<T>)) => void;
  faults: FieldFaults;
  draft: 'none' | 'kept' | 'failed';
  submit: () => Promise<void>;
  /** Closes without the question, as after deleting the record. */
  close: (leave?: () => void) => void;
}

export function askToDiscard(): Promise<boolean> {
  const { t } = currentWording();
  return askToConfirm({
    title: t('drafts.discardTitle'),
    message: t('drafts.discardMessage'),
    action: t('drafts.discard'),
    cancel: t('drafts.keepEditing'),
    destructive: true,
  });
}

/** What every editor shares: a draft that survives a kill, a question before discarding, and one save. */
export function useEditor<T extends object>(options: EditorOptions<T>): Editor<T> {
  const navigation = useNavigation();
  const { name, params } = useRoute();
  const [{ route, key, pristine, restored }] = useState(() => {
    // Whichever field an editor opens at, it is the same draft.
    const own = { name, params: params && omit(params as { focus?: string }, ['focus']) };
    const ownKey = draftKey(own);
    const kept = useDrafts.getState().drafts.get(ownKey)?.value as T | undefined;
    return { route: own, key: ownKey, pristine: options.initial(), restored: kept };
  });
  const [{ value, faults }, setForm] = useState({
    value: { ...pristine, ...restored },
    faults: {} as FieldFaults,
  });
  const [draftFailed, setDraftFailed] = useState(false);
  const phase = useRef<'editing' | 'saving' | 'closed'>('editing');
  const latest = useRef({ value, options });
  useLayoutEffect(() => {
    latest.current = { value, options };
  });
  const dirty = !isEqual(value, pristine);

  useEffect(() => {
    if (phase.current === 'closed') return;
    const { title, photoFiles } = latest.current.options;
    const stored = dirty
      ? keepDraft({ route, title, value, photoFiles: photoFiles?.(value) ?? [] })
      : dropDraft(key);
    stored.then(
      () => setDraftFailed(false),
      () => setDraftFailed(true),
    );
  }, [dirty, key, route, value]);

  const close = (leave = (): void => navigation.goBack()): void => {
    phase.current = 'closed';
    void attempt(() => dropDraft(key));
    leave();
  };

  usePreventRemove(dirty, async ({ data }) => {
    const leave = (): void => navigation.dispatch(data.action);
    if (phase.current === 'closed') leave();
    else if (await askToDiscard()) close(leave);
  });

  const change = useCallback<Editor<T>['change']>((patch) => {
    setForm((form) => {
      const changed = typeof patch === 'function' ? patch(form.value) : patch;
      const left = Object.entries(form.faults).filter(([field]) => !(field in changed));
      return { value: { ...form.value, ...changed }, faults: Object.fromEntries(left) };
    });
  }, []);

  async function submit(): Promise<void> {
    if (phase.current !== 'editing') return;
    phase.current = 'saving';
    await attempt(async () => {
      const outcome = (await latest.current.options.save(latest.current.value)) ?? { leave: undefined };
      if ('leave' in outcome) close(outcome.leave);
      else setForm((form) => ({ ...form, faults: 'faults' in outcome ? outcome.faults : {} }));
    });
    if (phase.current === 'saving') phase.current = 'editing';
  }

  const draft = !dirty ? 'none' : draftFailed ? 'failed' : 'kept';
  return { title: options.title, value, change, faults, draft, submit, close };
}
