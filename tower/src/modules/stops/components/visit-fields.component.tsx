import { Group } from '@mantine/core';
import { useState, type ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { LongTextField, TextField } from '../../../shared/forms/fields.component';
import { useText } from '../../../shared/i18n/text.hook';
import { UnfoldButton } from '../../../shared/ui/unfold-button.component';
import { stopFormText } from '../stop-form.locales';
import type { StopForm } from '../stop-values.rule';

/** A stop's reference, window and instructions: folded until they are asked for or hold something. */
export const VisitFields = ({ form }: { form: StopForm }): ReactNode => {
  const t = useText(stopFormText);
  const [unfolded, setUnfolded] = useState<'asked' | 'filled' | null>(null);
  const typed = useWatch({
    control: form.control,
    name: ['reference', 'window.from', 'instructions'],
  });
  if (!unfolded && typed.some(Boolean)) setUnfolded('filled');

  if (!unfolded)
    return <UnfoldButton onClick={() => setUnfolded('asked')}>{t('visitDetails')}</UnfoldButton>;
  return (
    <>
      <Group grow gap="xs" align="flex-start">
        <TextField
          form={form}
          name="reference"
          label={t('reference')}
          autoFocus={unfolded === 'asked'}
        />
        <TextField form={form} name="window.from" label={t('windowFrom')} type="datetime-local" />
        <TextField form={form} name="window.to" label={t('windowTo')} type="datetime-local" />
      </Group>
      <LongTextField form={form} name="instructions" label={t('instructions')} rows={2} />
    </>
  );
};
