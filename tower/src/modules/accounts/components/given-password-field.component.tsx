import { Button } from '@mantine/core';
import type { ReactNode } from 'react';
import type { Path, PathValue } from 'react-hook-form';
import type { ApiForm } from '../../../shared/forms/api-form.hook';
import { TextField } from '../../../shared/forms/fields.component';
import { useText } from '../../../shared/i18n/text.hook';
import { accountsText } from '../accounts.locales';

// 32 characters that are hard to mistake for each other, and need no shift key on a phone.
const ALPHABET = 'abcdefghijkmnpqrstuvwxyz23456789';

const randomGroup = (): string =>
  Array.from(
    crypto.getRandomValues(new Uint8Array(4)),
    byte => ALPHABET[byte % ALPHABET.length],
  ).join('');

/** A password for someone else, shown in the clear so that it can be passed on. */
export const GivenPasswordField = <Values extends { password: string }>({
  form,
  ...props
}: {
  form: ApiForm<Values>;
  label: string;
}): ReactNode => {
  const t = useText(accountsText);
  const name = 'password' as Path<Values>;
  const generate = (): void =>
    form.setValue(
      name,
      Array.from({ length: 3 }, randomGroup).join('-') as PathValue<Values, Path<Values>>,
      {
        shouldDirty: true,
        shouldValidate: true,
      },
    );
  return (
    <TextField
      form={form}
      name={name}
      description={t('passwordHint')}
      autoComplete="off"
      spellCheck={false}
      rightSectionWidth={92}
      rightSection={
        <Button variant="light" size="compact-sm" w={82} onClick={generate}>
          {t('generate')}
        </Button>
      }
      {...props}
    />
  );
};
