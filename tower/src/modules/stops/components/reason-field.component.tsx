import { LIMITS } from '@haulnote/contract/core/limits';
import type { ReactNode } from 'react';
import type { Path } from 'react-hook-form';
import type { ApiForm } from '../../../shared/forms/api-form.hook';
import { TextField } from '../../../shared/forms/fields.component';
import { useText } from '../../../shared/i18n/text.hook';
import { stopActionsText } from '../stop-actions.locales';

/** Why a stop that a driver has is changed. The phone shows it with its notice. */
export const ReasonField = <Values extends { reason: string }>({
  form,
}: {
  form: ApiForm<Values>;
}): ReactNode => {
  const t = useText(stopActionsText);
  return (
    <TextField
      form={form}
      name={'reason' as Path<Values>}
      label={t('reason')}
      placeholder={t('reasonHint')}
      maxLength={LIMITS.shortText}
    />
  );
};
