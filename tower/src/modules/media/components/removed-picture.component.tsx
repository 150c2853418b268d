import { privacyText } from '@haulnote/presentation/privacy/privacy.locales';
import { Stack, Text } from '@mantine/core';
import type { ReactNode } from 'react';
import { IoEyeOffOutline } from 'react-icons/io5';
import { useText } from '../../../shared/i18n/text.hook';
import { palette } from '../../../shared/theme';

export const RemovedPicture = ({ width, height }: { width: number; height: number }): ReactNode => {
  const t = useText(privacyText);
  return (
    <Stack
      w={width}
      miw="min-content"
      mih={height}
      p={4}
      gap={2}
      align="center"
      justify="center"
      c="dimmed"
      bd={`1px dashed ${palette.fieldBorder}`}
      bdrs="md"
      title={t('removedHint')}
    >
      <IoEyeOffOutline size={18} aria-hidden />
      <Text size="xs" ta="center" lh={1.2}>
        {t('removed')}
      </Text>
    </Stack>
  );
};
