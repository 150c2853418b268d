import { useMutation } from '@tanstack/react-query';
import { describeError } from '../../../shared/i18n/describe-error.util';
import { useText } from '../../../shared/i18n/text.hook';
import { mediaRepository } from '../../media';
import { correctionsText } from '../corrections.locales';
import { UPLOADING } from '../note-values.rule';

interface PictureUpload {
  start(file: File): void;
  startedAt: number;
  failure: string | null;
}

export const usePictureUpload = (onChange: (storageKey: string | null) => void): PictureUpload => {
  const t = useText(correctionsText);
  const { mutate, submittedAt, error } = useMutation({
    mutationFn: mediaRepository.uploadPhoto,
    onMutate: () => onChange(UPLOADING),
    onSettled: storageKey => onChange(storageKey ?? null),
  });
  return {
    start: mutate,
    startedAt: submittedAt,
    failure: error instanceof DOMException ? t('notAPicture') : error && describeError(error),
  };
};
