import { LIMITS } from '@haulnote/contract/core/limits';
import { Text } from '@mantine/core';
import type { PropsWithChildren, ReactNode } from 'react';
import type { Path } from 'react-hook-form';
import type { ApiForm } from '../../../shared/forms/api-form.hook';
import { TextField } from '../../../shared/forms/fields.component';
import { FormDialog } from '../../../shared/forms/form-dialog.component';
import { useText } from '../../../shared/i18n/text.hook';
import { correctionsText } from '../corrections.locales';

interface CorrectionDialogProps<Values extends { reason: string }> extends PropsWithChildren {
  action: 'odometer' | 'end' | 'note' | 'stub' | 'replace';
  /** The trip or the customer. */
  subject: string;
  form: ApiForm<Values>;
  /** A wide dialog may scroll, so its reason stays in view beside the buttons. */
  isWide?: boolean;
  onClose(): void;
}

/** The frame of every correction: what it does, its fields, and the reason for it. */
export const CorrectionDialog = <Values extends { reason: string }>({
  action,
  subject,
  form,
  isWide,
  children,
  onClose,
}: CorrectionDialogProps<Values>): ReactNode => {
  const t = useText(correctionsText);
  const reason = (
    <TextField
      form={form}
      name={'reason' as Path<Values>}
      label={t('reason')}
      placeholder={t('reasonHint')}
      maxLength={LIMITS.shortText}
    />
  );
  return (
    <FormDialog
      title={t(`action.${action}`)}
      submitLabel={t(`action.${action}`)}
      size={isWide ? 760 : 520}
      form={form}
      aside={isWide && reason}
      onClose={onClose}
    >
      <div>
        <Text fw={700}>{subject}</Text>
        <Text c="dimmed">{t(`hint.${action}`)}</Text>
      </div>
      {children}
      {!isWide && reason}
    </FormDialog>
  );
};
