import { Box, Group, Stack, type ModalProps } from '@mantine/core';
import type { FormEvent, PropsWithChildren, ReactNode } from 'react';
import type { FieldValues } from 'react-hook-form';
import { commonText } from '../i18n/common.locales';
import { useText } from '../i18n/text.hook';
import { palette, type Tone } from '../theme';
import { Banner } from '../ui/banner.component';
import { Dialog, DialogButtons } from '../ui/dialog.component';
import type { ApiForm } from './api-form.hook';
import './form-dialog.css';

interface FormDialogProps<Values extends FieldValues>
  extends PropsWithChildren, Pick<ModalProps, 'size' | 'onClose'> {
  title: string;
  form: ApiForm<Values>;
  submitLabel?: string;
  cancelLabel?: string;
  tone?: Tone;
  /** What stays in view beside the buttons. */
  aside?: ReactNode;
}

/** Shows for as long as it is mounted. Once something is typed, only its buttons close it without a question. */
export const FormDialog = <Values extends FieldValues>({
  form,
  submitLabel,
  cancelLabel,
  tone,
  aside,
  children,
  ...dialog
}: FormDialogProps<Values>): ReactNode => {
  const t = useText(commonText);
  // React would pass the event on to a form that this dialog is mounted in.
  const submit = (event: FormEvent): void => {
    event.stopPropagation();
    form.submit(event);
  };
  return (
    <Dialog isUnsaved={form.isUnsaved} {...dialog}>
      <Stack component="form" gap="sm" {...{ noValidate: true }} onSubmit={submit}>
        {children}
        <Stack
          gap="xs"
          pos="sticky"
          bottom={0}
          mx="-lg"
          mb="-lg"
          px="lg"
          mt={4}
          pt={8}
          pb="md"
          bg={palette.card}
          className="dialog-footer"
        >
          {form.refusal && <Banner tone="failed">{form.refusal}</Banner>}
          <Group align="flex-end" justify="flex-end" style={{ rowGap: 0 }}>
            {aside && <Box flex="1 1 200px">{aside}</Box>}
            <DialogButtons
              label={submitLabel ?? t('save')}
              cancelLabel={cancelLabel}
              tone={tone}
              isBusy={form.isSending}
              onCancel={dialog.onClose}
            />
          </Group>
        </Stack>
      </Stack>
    </Dialog>
  );
};
