import { defineText } from '@haulnote/presentation/text/translate';
import { Button, Group } from '@mantine/core';
import type { ReactNode } from 'react';
import { IoPeopleOutline } from 'react-icons/io5';
import { useText } from '../i18n/text.hook';
import { Banner } from '../ui/banner.component';
import { bringIntoView } from '../ui/bring-into-view.util';
import { TypedText } from '../ui/text.component';
import type { GuardedEdit } from './guarded-edit.hook';

const clashText = defineText('towerClash', {
  en: { saved: 'Saved by someone else:', theirs: 'Keep theirs', mine: 'Replace with mine' },
  pt: { saved: 'Salvo por outra pessoa:', theirs: 'Manter o dela', mine: 'Substituir pelo meu' },
  es: {
    saved: 'Guardado por otra persona:',
    theirs: 'Dejar lo suyo',
    mine: 'Reemplazar por lo mío',
  },
});

interface ClashNoticeProps<Plan> {
  edit: GuardedEdit<Plan>;
  /** Each field's label, and its stored value in words. */
  stored: Record<keyof Plan, [label: string, value: string]>;
  onResend(): void;
}

export const ClashNotice = <Plan,>({
  edit,
  stored,
  onResend,
}: ClashNoticeProps<Plan>): ReactNode => {
  const t = useText(clashText);
  if (edit.clashes.length === 0) return null;
  return (
    <Banner tone="unsent" icon={IoPeopleOutline}>
      {t('saved')}
      {edit.clashes
        .map(field => stored[field])
        .map(([label, value]) => (
          <TypedText key={label}>
            {label}: {value || '—'}
          </TypedText>
        ))}
      <Group ref={bringIntoView} gap="xs" my={6} style={{ scrollMargin: 160 }}>
        {(['theirs', 'mine'] as const).map(winner => (
          <Button
            key={winner}
            variant="default"
            size="xs"
            onClick={() => {
              edit.settle(winner);
              onResend();
            }}
          >
            {t(winner)}
          </Button>
        ))}
      </Group>
    </Banner>
  );
};
