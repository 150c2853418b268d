import type { InputOf, ReplyOf, Route } from '@haulnote/contract/core/route';
import type { TextBundle } from '@haulnote/presentation/text/translate';
import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { callApi } from '../../core/api.client';
import { queryClient } from '../../core/query.client';
import { describeError } from '../i18n/describe-error.util';
import { showToast } from '../ui/toast.util';

/** A write behind a button. A failure shows as a toast; for fields, use `useApiForm`. */
export const useAction = <R extends Route>(
  route: R,
  { text, onDone }: { text?: TextBundle; onDone?(reply: ReplyOf<R>): void } = {},
): UseMutationResult<ReplyOf<R>, Error, InputOf<R>> =>
  useMutation({
    mutationFn: input => callApi(route, input),
    onError: error => showToast(describeError(error, text), 'failed'),
    onSuccess: reply => {
      onDone?.(reply);
      queryClient.invalidateQueries();
    },
  });
