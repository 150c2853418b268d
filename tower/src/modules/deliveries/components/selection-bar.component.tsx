import { Button, Checkbox, Group, Text } from '@mantine/core';
import { useState, type ReactNode } from 'react';
import { useText } from '../../../shared/i18n/text.hook';
import { MoveDialog, stopActionsText, type MoveKind } from '../../stops';
import { deliveriesText } from '../deliveries.locales';
import type { Selection } from '../screens/deliveries/deliveries.view-model';

/** The first of `moves` is the main one. */
export const SelectionBar = ({ rows, chosen, choose, moves }: Selection): ReactNode => {
  const t = useText(deliveriesText);
  const stopWords = useText(stopActionsText);
  const [kind, setKind] = useState<MoveKind | null>(null);
  const count = chosen.length;
  return (
    <Group gap="xs" pl={17}>
      <Checkbox
        aria-label={t('selectAll')}
        checked={count === rows.length}
        indeterminate={count > 0 && count < rows.length}
        onChange={({ target }) => choose(target.checked ? rows : [])}
      />
      <Text c="dimmed" role="status" flex={1} pl={22}>
        {count > 0 ? t('selected', { count }) : t('selectHint')}
      </Text>
      {moves.map((move, index) => (
        <Button
          // Replaced when it runs out of stops, so that the keyboard's focus moves on and does not wait for it.
          key={`${move}-${count === 0}`}
          variant={index === 0 ? 'filled' : 'default'}
          disabled={count === 0}
          onClick={() => setKind(move)}
        >
          {stopWords(`action.${move}`)}
        </Button>
      ))}
      {kind && <MoveDialog kind={kind} stops={chosen} onClose={() => setKind(null)} />}
    </Group>
  );
};
