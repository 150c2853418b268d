import { cleanText } from '@haulnote/contract/core/value.schema';
import { useNavigation, useRoute, type RouteProp } from '@react-navigation/native';
import { useCallback, useEffect, useRef, useState } from 'react';
import { v4 as uuid } from 'uuid';
import { isoNow } from '../../../core/clock';
import { pickErrorOf, type PickError } from '../../../core/device-error.rule';
import type { PickedFile } from '../../../core/device.interface';
import type { Routes, StackNavigation } from '../../../navigation/routes';
import { useWorkspace } from '../../../shared/app.context';
import { draftKept, type Draft } from '../../../store/drafts/drafts.slice';
import type { LocalFile } from '../../../store/outbox/outbox.interface';
import type { RootState } from '../../../store/root.reducer';
import { useAppSelector } from '../../../store/store.hook';

interface ChatDraft extends Draft {
  body: string;
  photo: LocalFile | null;
}

interface Composer {
  draft: ChatDraft;
  /** Another screen opened the chat with the start of a message. */
  isSuggested: boolean;
  canSend: boolean;
  errorKey: `pick.${PickError}` | 'save.failed' | null;
  edit(changes: Partial<ChatDraft>): void;
  attach(pick: () => Promise<PickedFile[]>): Promise<void>;
  send(): Promise<void>;
}

const DRAFT_KEY = 'chat';

const BLANK: ChatDraft = { id: '', body: '', photo: null };

const selectDraft = (state: RootState): ChatDraft =>
  (state.drafts.byKey[DRAFT_KEY] as ChatDraft | undefined) ?? BLANK;

/** The message being written. It is a stored draft, which the outbox drops once the message is on disk. */
export const useComposer = (onSent: () => void): Composer => {
  const { store, outbox, media, clock } = useWorkspace();
  const navigation = useNavigation<StackNavigation>();
  const suggested = useRoute<RouteProp<Routes, 'Chat'>>().params?.draft;
  const draft = useAppSelector(selectDraft);
  const [errorKey, setErrorKey] = useState<Composer['errorKey']>(null);
  const sentId = useRef(BLANK.id);
  const body = cleanText(draft.body);

  const edit = useCallback<Composer['edit']>(
    changes => {
      const current = selectDraft(store.getState());
      // What is typed while a message is being saved must not be dropped with it.
      const id = [BLANK.id, sentId.current].includes(current.id) ? uuid() : current.id;
      store.dispatch(draftKept({ key: DRAFT_KEY, draft: { ...current, ...changes, id } }));
    },
    [store],
  );

  useEffect(() => {
    if (!suggested) return;
    const typed = selectDraft(store.getState()).body;
    if (!typed.includes(suggested)) edit({ body: [typed, suggested].filter(Boolean).join('\n') });
    navigation.setParams({ draft: undefined });
  }, [suggested, store, edit, navigation]);

  return {
    draft,
    errorKey,
    edit,
    isSuggested: Boolean(suggested),
    canSend: body !== '' || draft.photo !== null,

    attach: async pick => {
      setErrorKey(null);
      try {
        // Android may kill the app behind the camera.
        await store.commit('drafts');
        const [picked] = await pick();
        if (picked) edit({ photo: await media.keep(picked) });
      } catch (error) {
        setErrorKey(`pick.${pickErrorOf(error)}`);
      }
    },

    send: async () => {
      const { id, photo: file } = draft;
      sentId.current = id;
      setErrorKey(null);
      const payload = { body, sentAt: isoNow(clock) };
      await outbox
        .save([{ id, kind: 'chat_message', trip: null, payload, file }])
        .then(onSent, () => setErrorKey('save.failed'));
    },
  };
};
