import { Button, Group, Modal, Text } from '@mantine/core';
import type { ReactNode } from 'react';
import { useFocusBack } from '../hooks/focus-back.hook';
import { useText } from '../i18n/text.hook';
import { useDialogStack } from './dialog-stack.hook';
import { leavingText } from './leaving.locales';

interface DiscardQuestionProps {
  onKeep(): void;
  onDiscard(): void;
}

export const DiscardQuestion = ({ onKeep, onDiscard }: DiscardQuestionProps): ReactNode => {
  const t = useText(leavingText);
  const dismiss = useDialogStack(onKeep);
  useFocusBack();
  return (
    <Modal opened centered size={400} title={t('title')} withCloseButton={false} onClose={dismiss}>
      <Text>{t('hint')}</Text>
      <Group justify="flex-end" gap="xs" mt="lg">
        <Button variant="default" data-autofocus onClick={onKeep}>
          {t('keep')}
        </Button>
        <Button color="failed" onClick={onDiscard}>
          {t('discard')}
        </Button>
      </Group>
    </Modal>
  );
};
