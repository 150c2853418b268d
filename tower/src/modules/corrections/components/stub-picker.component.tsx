import { Button, CloseButton, FileButton, Group, Input } from '@mantine/core';
import type { ReactNode } from 'react';
import type { FieldValues } from 'react-hook-form';
import { IoImageOutline } from 'react-icons/io5';
import { useField, type Bound } from '../../../shared/forms/fields.component';
import { useText } from '../../../shared/i18n/text.hook';
import { MediaThumb } from '../../media';
import { correctionsText } from '../corrections.locales';
import { usePictureUpload } from '../hooks/picture-upload.hook';
import { UPLOADING } from '../note-values.rule';

/** Uploads a picture as soon as it is chosen, and gives its field the storage key. */
export const StubPicker = <Values extends FieldValues>({
  height,
  ...bound
}: Bound<Values, { height: number }>): ReactNode => {
  const t = useText(correctionsText);
  const { value, error, onChange } = useField(bound);
  const upload = usePictureUpload(onChange);

  return (
    <Input.Wrapper error={upload.failure ?? error}>
      {value && value !== UPLOADING ? (
        <Group gap={4} wrap="nowrap">
          <MediaThumb storageKey={value} label={t('stub')} height={height} width={height * 2.5} />
          <CloseButton aria-label={t('removeStub')} onClick={() => onChange(null)} />
        </Group>
      ) : (
        <FileButton
          key={upload.startedAt}
          accept="image/*"
          onChange={file => file && upload.start(file)}
        >
          {button => (
            <Button
              {...button}
              variant="default"
              loading={value === UPLOADING}
              leftSection={<IoImageOutline size={16} aria-hidden />}
            >
              {t('chooseStub')}
            </Button>
          )}
        </FileButton>
      )}
    </Input.Wrapper>
  );
};
