import {
  awaitsDecision,
  countsOf,
  isDifferent,
  receivedOf,
} from '@haulnote/contract/closing/closing.rule';
import { DESTINATIONS, type ClosingLine } from '@haulnote/contract/closing/closing.schema';
import { bringBackText } from '@haulnote/presentation/closing/bring-back.locales';
import { nameOfCount, withUnit } from '@haulnote/presentation/closing/count-wording.util';
import { Anchor, Button, Card, Group, Table, Text, Title } from '@mantine/core';
import type { ReactNode } from 'react';
import { Link } from 'react-router';
import { useFormat, useText } from '../../../shared/i18n/text.hook';
import { tones } from '../../../shared/theme';
import { FittingTable } from '../../../shared/ui/fitting-table.component';
import { Pill } from '../../../shared/ui/pill.component';
import { closingText } from '../closing.locales';
import type { ClosingActions } from '../screens/closing/closing.view-model';
import { NextStep } from './next-step.component';
import './goods-table.css';

// The count's dialog lists them all.
const ITEMS_SHOWN = 5;

const GoodsRow = ({ line, actions }: { line: ClosingLine; actions: ClosingActions }): ReactNode => {
  const t = useText(closingText);
  const words = useText(bringBackText);
  const format = useFormat();
  const { invoice, cause } = line;
  const received = receivedOf(line);
  const counts = countsOf(line, received ?? undefined);
  const shown = counts.filter((count, index) => index < ITEMS_SHOWN || isDifferent(count));
  const why = [cause && words(`cause.${cause}`), line.occurrenceLabel].filter(Boolean).join(' · ');

  return (
    <Table.Tr className="goods-row" style={{ verticalAlign: 'top' }}>
      <Table.Td style={{ overflowWrap: 'anywhere' }}>
        <Anchor component={Link} to={`/deliveries/${line.stopId}`}>
          {invoice.number || words('noInvoice')}
        </Anchor>
        <Text size="xs">{line.customerName}</Text>
        <Text size="xs" c="dimmed">
          {why}
        </Text>
      </Table.Td>
      <Table.Td>
        {shown.map((count, index) => (
          <Text key={index} truncate title={count.description}>
            {nameOfCount(count, invoice, words)}
          </Text>
        ))}
        {shown.length < counts.length && (
          <Text size="xs" c="dimmed">
            {t('moreItems', { count: counts.length - shown.length })}
          </Text>
        )}
      </Table.Td>
      <Table.Td ta="right" style={{ whiteSpace: 'nowrap' }}>
        {shown.map((count, index) => (
          <Text key={index}>{withUnit(count.expected, count, format)}</Text>
        ))}
      </Table.Td>
      <Table.Td ta="right" style={{ whiteSpace: 'nowrap' }}>
        {shown.map((count, index) =>
          received ? (
            <Text key={index} fw={700} c={tones[isDifferent(count) ? 'failed' : 'done'].ink}>
              {withUnit(count.received, count, format)}
            </Text>
          ) : (
            <Text key={index} c="dimmed">
              —
            </Text>
          ),
        )}
        {counts.some(isDifferent) && <Pill tone="failed">{t('differs')}</Pill>}
      </Table.Td>
      <Table.Td>
        <NextStep line={line} actions={actions} />
      </Table.Td>
    </Table.Tr>
  );
};

/** Expected beside received, and where each invoice goes from here. */
export const GoodsTable = ({
  lines,
  actions,
}: {
  lines: ClosingLine[];
  actions: ClosingActions;
}): ReactNode => {
  const t = useText(closingText);
  const undecided = lines.filter(awaitsDecision);
  return (
    <Card component="section" aria-label={t('goods')} padding={0}>
      <Group gap="xs" px="md" py="xs" mih={52}>
        <Title order={2} flex="1 1 auto">
          {t('goods')}
        </Title>
        {undecided.length > 1 &&
          DESTINATIONS.map(to => (
            <Button
              key={to}
              variant="subtle"
              size="xs"
              disabled={actions.isDisabled}
              onClick={() => actions.decide(undecided, to)}
            >
              {t(`sendAll.${to}`, { count: undecided.length })}
            </Button>
          ))}
      </Group>
      <FittingTable layout="fixed" miw={680}>
        <Table.Thead>
          <Table.Tr>
            <Table.Th w="21%">{t('invoice')}</Table.Th>
            <Table.Th>{t('item')}</Table.Th>
            <Table.Th w={96} ta="right">
              {t('expected')}
            </Table.Th>
            <Table.Th w={96} ta="right">
              {t('received')}
            </Table.Th>
            <Table.Th w={204}>{t('next')}</Table.Th>
          </Table.Tr>
        </Table.Thead>
        <Table.Tbody>
          {lines.map(line => (
            <GoodsRow key={line.key} line={line} actions={actions} />
          ))}
        </Table.Tbody>
      </FittingTable>
    </Card>
  );
};
