import { LIMITS } from '@haulnote/contract/core/limits';
import { cleanText } from '@haulnote/contract/core/value.schema';
import { describeProblem } from '@haulnote/presentation/text/problem.locales';
import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { v4 as uuid } from 'uuid';
import { queryClient } from '../../../core/query.client';
import { describeError } from '../../../shared/i18n/describe-error.util';
import { useText } from '../../../shared/i18n/text.hook';
import { mediaRepository } from '../../media';
import { chatText } from '../chat.locales';
import { chatRepository } from '../chat.repository';

interface Draft {
  /** New with each edit, so that sending the same draft again after a lost answer stores it once. */
  id: string;
  body: string;
  mediaKey: string | null;
}

interface Reply {
  draft: Draft;
  problem: string | null;
  canSend: boolean;
  isSending: boolean;
  isAttaching: boolean;
  edit(changes: Partial<Draft>): void;
  attach(file: File | null | undefined): void;
  send(): void;
}

const BLANK: Draft = { id: '', body: '', mediaKey: null };

// In the query cache, a draft outlives a visit to another page and ends with the session.
const DRAFTS = 'chat-draft';
queryClient.setQueryDefaults([DRAFTS], { gcTime: Infinity });

export const useReply = (driverId: string, onSent: () => void): Reply => {
  const t = useText(chatText);

  const draftKey = [DRAFTS, driverId];
  const kept = (): Draft => queryClient.getQueryData(draftKey) ?? BLANK;
  const [draft, setDraft] = useState(kept);
  const edit: Reply['edit'] = changes => {
    queryClient.setQueryData(draftKey, { ...kept(), ...changes, id: uuid() });
    setDraft(kept());
  };

  const attaching = useMutation({
    mutationFn: mediaRepository.uploadPhoto,
    onSuccess: mediaKey => edit({ mediaKey }),
  });
  const sending = useMutation({
    mutationFn: (body: Draft) => chatRepository.reply.send({ params: { id: driverId }, body }),
    onMutate: () => attaching.reset(),
    // What was typed on while it travelled stays.
    onSuccess: (_, sent) => {
      const { body, mediaKey } = kept();
      edit({
        body: body.startsWith(sent.body) ? body.slice(sent.body.length) : body,
        mediaKey: mediaKey === sent.mediaKey ? null : mediaKey,
      });
      onSent();
    },
  });

  const isTooLong = draft.body.length > LIMITS.freeText;
  const isBusy = sending.isPending || attaching.isPending;
  const canSend = !isBusy && !isTooLong && Boolean(cleanText(draft.body) || draft.mediaKey);

  const problem = (): string | null => {
    if (isTooLong) return describeProblem(`too_long:${LIMITS.freeText}`);
    if (attaching.error instanceof DOMException) return t('notAnImage');
    const error = attaching.error ?? sending.error;
    return error && t('notSent', { reason: describeError(error) });
  };

  return {
    draft,
    canSend,
    problem: problem(),
    isSending: sending.isPending,
    isAttaching: attaching.isPending,
    edit,
    attach: file => file && attaching.mutate(file),
    send: () => canSend && sending.mutate(draft),
  };
};
