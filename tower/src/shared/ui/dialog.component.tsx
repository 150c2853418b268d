import { Button, Group, Modal, Stack, type ModalProps } from '@mantine/core';
import { useEffect, useState, type PropsWithChildren, type ReactNode } from 'react';
import { commonText } from '../i18n/common.locales';
import { useText } from '../i18n/text.hook';
import type { Tone } from '../theme';

/** Shows for as long as it is mounted, then gives the focus back to what opened it. */
export const Dialog = (props: Omit<ModalProps, 'opened'>): ReactNode => {
  const t = useText(commonText);
  const [opener] = useState(() => document.activeElement as HTMLElement | null);
  useEffect(() => () => opener?.focus(), [opener]);
  return <Modal opened closeButtonProps={{ 'aria-label': t('close') }} {...props} />;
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
