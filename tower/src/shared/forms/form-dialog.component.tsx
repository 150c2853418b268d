import { Stack, type ModalProps } from '@mantine/core';
import type { FormEvent, PropsWithChildren, ReactNode } from 'react';
import type { FieldValues } from 'react-hook-form';
import { commonText } from '../i18n/common.locales';
import { useText } from '../i18n/text.hook';
import type { Tone } from '../theme';
import { Banner } from '../ui/banner.component';
import { Dialog, DialogButtons } from '../ui/dialog.component';
import type { ApiForm } from './api-form.hook';

interface FormDialogProps<Values extends FieldValues>
  extends PropsWithChildren, Pick<ModalProps, 'size' | 'onClose'> {
  title: string;
  form: ApiForm<Values>;
  submitLabel?: string;
  cancelLabel?: string;
  tone?: Tone;
}

/** Shows for as long as it is mounted. Once something is typed, only its buttons close it. */
export const FormDialog = <Values extends FieldValues>({
  form,
  submitLabel,
  cancelLabel,
  tone,
  children,
  ...dialog
}: FormDialogProps<Values>): ReactNode => {
  const t = useText(commonText);
  const isUntouched = !form.formState.isDirty;
  // React would pass the event on to a form that this dialog is mounted in.
  const submit = (event: FormEvent): void => {
    event.stopPropagation();
    form.submit(event);
  };
  return (
    <Dialog closeOnClickOutside={isUntouched} closeOnEscape={isUntouched} {...dialog}>
      <Stack component="form" gap="sm" {...{ noValidate: true }} onSubmit={submit}>
        {children}
        {form.refusal && <Banner tone="failed">{form.refusal}</Banner>}
        <DialogButtons
          label={submitLabel ?? t('save')}
          cancelLabel={cancelLabel}
          tone={tone}
          isBusy={form.isSending}
          onCancel={dialog.onClose}
        />
      </Stack>
    </Dialog>
  );
};
