import { isAsExpected, receivedOf } from '@haulnote/contract/closing/closing.rule';
import type { ClosingLine } from '@haulnote/contract/closing/closing.schema';
import { Anchor, Button, Card, Group, Table, Text, Title } from '@mantine/core';
import type { ReactNode } from 'react';
import { Link } from 'react-router';
import { useFormat, useText } from '../../../shared/i18n/text.hook';
import { FittingTable } from '../../../shared/ui/fitting-table.component';
import { Pill } from '../../../shared/ui/pill.component';
import { closingText } from '../closing.locales';
import type { ClosingActions } from '../screens/closing/closing.view-model';

const StubRow = ({ line, actions }: { line: ClosingLine; actions: ClosingActions }): ReactNode => {
  const t = useText(closingText);
  const format = useFormat();
  const last = line.checkIns.at(-1);
  const isHere = isAsExpected(line);
  const isMissing = receivedOf(line) !== null && !isHere;
  const look = {
    variant: last ? 'subtle' : 'default',
    size: 'xs',
    px: 10,
    disabled: actions.isDisabled,
  };
  return (
    <Table.Tr>
      <Table.Td w="21%">
        <Anchor component={Link} to={`/deliveries/${line.stopId}`}>
          {line.invoice.number}
        </Anchor>
      </Table.Td>
      <Table.Td>{line.customerName}</Table.Td>
      <Table.Td ta="right" fz="xs" c="dimmed">
        {last && `${last.authorName} · ${format.dateTime(last.at)}`}
      </Table.Td>
      <Table.Td w={204}>
        <Group gap={6} wrap="nowrap" justify={last && 'space-between'}>
          {last && (
            <Pill tone={isHere ? 'done' : 'failed'}>{t(isHere ? 'received' : 'missing')}</Pill>
          )}
          {!isHere && (
            <Button {...look} onClick={() => actions.receiveInFull([line])}>
              {t(isMissing ? 'found' : 'here')}
            </Button>
          )}
          {!isMissing && (
            <Button {...look} onClick={() => actions.markMissing(line)}>
              {t(isHere ? 'notHere' : 'missing')}
            </Button>
          )}
        </Group>
      </Table.Td>
    </Table.Tr>
  );
};

export const StubsTable = ({
  lines,
  actions,
}: {
  lines: ClosingLine[];
  actions: ClosingActions;
}): ReactNode => {
  const t = useText(closingText);
  return (
    <Card component="section" aria-label={t('stubs')} padding={0}>
      <Group justify="space-between" px="md" mih={52}>
        <Title order={2}>{t('stubs')}</Title>
        <Text c="dimmed">
          {t('stubsIn', { received: lines.filter(isAsExpected).length, expected: lines.length })}
        </Text>
      </Group>
      <FittingTable verticalSpacing={4}>
        <Table.Tbody>
          {lines.map(line => (
            <StubRow key={line.key} line={line} actions={actions} />
          ))}
        </Table.Tbody>
      </FittingTable>
    </Card>
  );
};
