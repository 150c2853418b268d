import type { TextBundle } from '@haulnote/presentation/text/translate';
import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { queryClient } from '../../core/query.client';
import type { Call } from '../../core/repository';
import { describeError } from '../i18n/describe-error.util';
import { showToast } from '../ui/toast.util';

/** A call behind a button. A failure shows as a toast; for fields, use `useApiForm`. */
export const useRequest = <Input, Reply>(
  call: Call<Input, Reply>,
  { text, onDone }: { text?: TextBundle; onDone?(reply: Reply): void } = {},
): UseMutationResult<Reply, Error, Input> =>
  useMutation({
    mutationFn: input => call.send(input),
    onError: error => showToast(describeError(error, text), 'failed'),
    onSuccess: reply => {
      onDone?.(reply);
      queryClient.invalidateQueries();
    },
  });
