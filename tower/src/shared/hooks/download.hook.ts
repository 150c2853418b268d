import type { AnyInput } from '@haulnote/contract/core/route';
import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import type { Download } from '../../core/repository';
import { describeError } from '../i18n/describe-error.util';
import { useLanguage } from '../i18n/text.hook';
import { showToast } from '../ui/toast.util';

/** Saves a file in the operator's language. A failure shows as a toast. */
export const useDownload = (
  download: Download,
): UseMutationResult<void, Error, AnyInput & { query?: object }> => {
  const language = useLanguage();
  return useMutation({
    mutationFn: ({ params, query }) => download({ params, query: { ...query, language } }),
    onError: error => showToast(describeError(error), 'failed'),
  });
};
