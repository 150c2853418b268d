import { privacyText } from '@haulnote/presentation/privacy/privacy.locales';
import { Button } from '@mantine/core';
import type { PropsWithChildren, ReactNode } from 'react';
import { IoDocumentOutline, IoEyeOffOutline } from 'react-icons/io5';
import { useText } from '../../../shared/i18n/text.hook';
import { usePicture } from '../picture.hook';

/** Saves an attached file, or says that it was removed. */
export const FileButton = ({
  storageKey,
  name,
  children,
}: PropsWithChildren<{ storageKey: string; name: string | null }>): ReactNode => {
  const t = useText(privacyText);
  const { url, isRemoved, checkRemoval } = usePicture(storageKey);
  const Icon = isRemoved ? IoEyeOffOutline : IoDocumentOutline;
  return (
    <Button
      component="a"
      href={url}
      download={name ?? ''}
      variant="default"
      size="xs"
      leftSection={<Icon aria-hidden />}
      onClick={checkRemoval}
    >
      {isRemoved ? t('fileRemoved') : children}
    </Button>
  );
};
