import type { AnyInput, Route } from '@haulnote/contract/core/route';
import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { saveFile } from '../../core/api.client';
import { describeError } from '../i18n/describe-error.util';
import { useLanguage } from '../i18n/text.hook';
import { showToast } from '../ui/toast.util';

/** Saves a route's file in the operator's language. A failure shows as a toast. */
export const useDownload = (
  route: Route,
): UseMutationResult<void, Error, AnyInput & { query?: object }> => {
  const language = useLanguage();
  return useMutation({
    mutationFn: ({ params, query }) => saveFile(route, { params, query: { ...query, language } }),
    onError: error => showToast(describeError(error), 'failed'),
  });
};
