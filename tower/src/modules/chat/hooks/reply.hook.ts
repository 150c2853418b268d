import { LIMITS } from '@haulnote/contract/core/limits';
import { cleanText } from '@haulnote/contract/core/value.schema';
import { describeProblem } from '@haulnote/presentation/text/problem.locales';
import { useMutation } from '@tanstack/react-query';
import { useRef, useState } from 'react';
import { v4 as uuid } from 'uuid';
import { queryClient } from '../../../core/query.client';
import { describeError } from '../../../shared/i18n/describe-error.util';
import { useText } from '../../../shared/i18n/text.hook';
import { askBeforeUnload } from '../../../shared/leaving/unsaved-work.hook';
import { mediaRepository } from '../../media';
import { chatText } from '../chat.locales';
import type { QueuedReply } from './reply-queue.hook';

type Draft = Omit<QueuedReply, 'id'>;

interface Reply {
  draft: Draft;
  problem: string | null;
  canSend: boolean;
  isAttaching: boolean;
  edit(changes: Partial<Draft>): void;
  attach(file: File | null | undefined): void;
  send(): void;
}

const BLANK: Draft = { body: '', mediaKey: null };

const isTooLong = ({ body }: Draft): boolean => body.length > LIMITS.freeText;

const hasContent = ({ body, mediaKey }: Draft): boolean => Boolean(cleanText(body) || mediaKey);

const isSendable = (draft: Draft): boolean => !isTooLong(draft) && hasContent(draft);

// In the query cache, a draft outlives a visit to another page and ends with the session.
const DRAFTS = 'chat-draft';
queryClient.setQueryDefaults([DRAFTS], { gcTime: Infinity });
askBeforeUnload(() =>
  queryClient
    .getQueriesData<Draft>({ queryKey: [DRAFTS] })
    .some(([, draft = BLANK]) => hasContent(draft)),
);

export const useReply = (driverId: string, onSend: (reply: QueuedReply) => void): Reply => {
  const t = useText(chatText);

  const draftKey = [DRAFTS, driverId];
  const kept = (): Draft => queryClient.getQueryData(draftKey) ?? BLANK;
  const [draft, setDraft] = useState(kept);
  const edit: Reply['edit'] = changes => {
    queryClient.setQueryData(draftKey, { ...kept(), ...changes });
    setDraft(kept());
  };

  const enqueue = (): void => {
    if (!isSendable(kept())) return;
    onSend({ ...kept(), id: uuid() });
    edit(BLANK);
  };

  // Enter, pressed while a photo uploads, sends as soon as the photo is there.
  const isSendDue = useRef(false);
  const attaching = useMutation({
    mutationFn: mediaRepository.uploadPhoto,
    onMutate: () => (isSendDue.current = false),
    onSuccess: mediaKey => {
      edit({ mediaKey });
      if (isSendDue.current) enqueue();
    },
  });

  const send = (): void => {
    isSendDue.current = attaching.isPending;
    if (attaching.isPending) return;
    attaching.reset();
    enqueue();
  };

  const problem = (): string | null => {
    if (isTooLong(draft)) return describeProblem(`too_long:${LIMITS.freeText}`);
    if (attaching.error instanceof DOMException) return t('notAnImage');
    return attaching.error && t('notSent', { reason: describeError(attaching.error) });
  };

  return {
    draft,
    canSend: isSendable(draft),
    problem: problem(),
    isAttaching: attaching.isPending,
    edit,
    attach: file => file && attaching.mutate(file),
    send,
  };
};
