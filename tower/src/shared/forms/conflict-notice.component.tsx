import { Button, Group } from '@mantine/core';
import type { PropsWithChildren, ReactNode } from 'react';
import type { FieldValues } from 'react-hook-form';
import { IoPeopleOutline } from 'react-icons/io5';
import { nounText } from '../i18n/noun.locales';
import { useFormat, useText } from '../i18n/text.hook';
import { Banner } from '../ui/banner.component';
import { bringIntoView } from '../ui/bring-into-view.util';
import { TypedText } from '../ui/text.component';
import { conflictText } from './conflict.locales';
import type { EditForm } from './edit-form.hook';

interface ConflictNoticeProps extends PropsWithChildren {
  choices: { label: string; choose(): void }[];
}

/** Says what someone else has changed, and asks how to go on. */
export const ConflictNotice = ({ choices, children }: ConflictNoticeProps): ReactNode => (
  <Banner tone="unsent" icon={IoPeopleOutline}>
    <div>{children}</div>
    <Group ref={bringIntoView} gap="xs" my={6} style={{ scrollMargin: 160 }}>
      {choices.map(({ label, choose }) => (
        <Button key={label} variant="default" size="xs" onClick={choose}>
          {label}
        </Button>
      ))}
    </Group>
  </Banner>
);

interface FieldConflictsProps<Values extends FieldValues, Fields> {
  form: EditForm<Values, Fields>;
  /** A field that is left out takes the label of its name in the form's bundle, and its plain value. */
  words?: { [Field in keyof Fields]?: [label: string, value: string | undefined] };
}

export const FieldConflicts = <Values extends FieldValues, Fields>({
  form,
  words = {},
}: FieldConflictsProps<Values, Fields>): ReactNode => {
  const t = useText(conflictText);
  const labelOf = useText<string>(form.text ?? nounText);
  const format = useFormat();
  if (form.conflicts.length === 0) return null;

  const plainly = (value: unknown): string => {
    if (typeof value === 'boolean') return t(value ? 'yes' : 'no');
    return typeof value === 'number' ? format.number(value) : String(value ?? '');
  };
  const choices = (['theirs', 'mine'] as const).map(winner => ({
    label: t(winner),
    choose: () => form.resolveConflicts(winner),
  }));

  return (
    <ConflictNotice choices={choices}>
      {t('saved')}
      {form.conflicts.map(field => {
        const [label, value] = words[field] ?? [labelOf(field), plainly(form.stored[field])];
        return (
          <TypedText key={field}>
            {label}: {value || '—'}
          </TypedText>
        );
      })}
    </ConflictNotice>
  );
};
