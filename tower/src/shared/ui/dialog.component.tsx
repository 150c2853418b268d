import { Button, Group, Modal, Stack, type ModalProps } from '@mantine/core';
import { useDisclosure } from '@mantine/hooks';
import type { PropsWithChildren, ReactNode } from 'react';
import { useFocusBack } from '../hooks/focus-back.hook';
import { commonText } from '../i18n/common.locales';
import { useText } from '../i18n/text.hook';
import { useDialogStack } from '../leaving/dialog-stack.hook';
import { DiscardQuestion } from '../leaving/discard-question.component';
import type { Tone } from '../theme';

interface DialogProps extends Omit<ModalProps, 'opened'> {
  /** While this holds, Back, Escape, the cross and a click outside ask before they close it. */
  isUnsaved?(): boolean;
}

/** Shows for as long as it is mounted, then gives the focus back to what opened it. */
export const Dialog = ({ isUnsaved, onClose, ...props }: DialogProps): ReactNode => {
  const t = useText(commonText);
  const [isAsking, question] = useDisclosure();
  const dismiss = useDialogStack(() => (isUnsaved?.() ? question.open() : onClose()));
  useFocusBack();
  return (
    <>
      <Modal opened closeButtonProps={{ 'aria-label': t('close') }} onClose={dismiss} {...props} />
      {isAsking && <DiscardQuestion onKeep={question.close} onDiscard={() => onClose()} />}
    </>
  );
};

interface DialogButtonsProps {
  label: string;
  cancelLabel?: string;
  tone?: Tone;
  isBusy?: boolean;
  /** Left out inside a form, which the button then submits. */
  onConfirm?(): void;
  onCancel(): void;
}

export const DialogButtons = ({
  label,
  cancelLabel,
  tone,
  isBusy,
  onConfirm,
  onCancel,
}: DialogButtonsProps): ReactNode => {
  const t = useText(commonText);
  return (
    <Group justify="flex-end" gap="xs" mt="xs">
      <Button variant="default" onClick={onCancel}>
        {cancelLabel ?? t('cancel')}
      </Button>
      <Button
        type={onConfirm ? 'button' : 'submit'}
        color={tone}
        loading={isBusy}
        onClick={onConfirm}
      >
        {label}
      </Button>
    </Group>
  );
};

export const ConfirmDialog = ({
  title,
  children,
  ...buttons
}: PropsWithChildren<DialogButtonsProps & { title: string }>): ReactNode => (
  <Dialog title={title} onClose={buttons.onCancel}>
    <Stack gap="sm">
      {children}
      <DialogButtons {...buttons} />
    </Stack>
  </Dialog>
);
