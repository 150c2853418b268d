import type { Settlement } from '@haulnote/contract/settlement/settlement.rule';
import { expenseText } from '@haulnote/presentation/expenses/expense.locales';
import { settlementText } from '@haulnote/presentation/settlement/settlement.locales';
import { termText } from '@haulnote/presentation/text/term.locales';
import { Card, Divider, Group, SimpleGrid, Stack, Table, Text, Title } from '@mantine/core';
import type { ReactNode } from 'react';
import { serverNow } from '../../../core/server-clock';
import { useFormat, useText } from '../../../shared/i18n/text.hook';
import { useSession } from '../../../shared/session.context';
import { palette } from '../../../shared/theme';
import { Banner } from '../../../shared/ui/banner.component';
import { Fact } from '../../../shared/ui/fact.component';
import { settlingText } from '../settling.locales';
import type { DriverSettlement } from './each-settlement.component';
import { Balance, TripFigures } from './figures.component';
import './settlement-sheet.css';

const Ledger = ({ settlement: { advances, expenses } }: { settlement: Settlement }): ReactNode => {
  const field = useText(expenseText);
  const words = useText(settlementText);
  const term = useText(termText);
  const format = useFormat();
  const joined = (...parts: (string | null)[]): string => parts.filter(Boolean).join(' · ');

  const advanceRows = advances.map(({ createdAt, note, amount, currency }) => [
    format.date(createdAt),
    note ?? '—',
    format.money(amount, currency),
  ]);
  const expenseRows = expenses.map(expense => {
    const amount = format.money(expense.amount, expense.currency);
    return [
      format.day(expense.date),
      joined(
        term(`category.${expense.category}`),
        expense.litres && `${format.number(expense.litres)} L`,
      ),
      term(`paidBy.${expense.paidBy}`),
      joined(term(`review.${expense.reviewStatus}`), expense.originalAmount && field('corrected')),
      expense.reviewStatus === 'rejected' ? <s>{amount}</s> : amount,
    ];
  });
  const tables = [
    { head: [field('date'), words('advance'), field('amount')], body: advanceRows },
    {
      head: [field('date'), field('one'), field('paidBy'), field('review'), field('amount')],
      body: expenseRows,
    },
  ];
  return tables.map(
    (data, index) =>
      data.body.length > 0 && (
        <Table key={index} data={data} horizontalSpacing={0} verticalSpacing={5} />
      ),
  );
};

/** One driver's settlement, as a document for both sides to sign. */
export const SettlementSheet = ({ trip, driver, settlement }: DriverSettlement): ReactNode => {
  const t = useText(settlingText);
  const field = useText(expenseText);
  const words = useText(settlementText);
  const format = useFormat();
  const { company } = useSession();
  const reading = (at: string | null, km: number | null): ReactNode =>
    at && (
      <>
        {format.dateTime(at)}
        <Text>{format.reading(km)} km</Text>
      </>
    );

  return (
    <Card component="article" className="settlement-sheet">
      <Stack gap="lg">
        <Group justify="space-between" align="flex-end" wrap="nowrap">
          <div>
            <Title order={2} fz={22}>
              {company.name}
            </Title>
            <Text size="md" fw={600}>
              {words('title')} · {trip.code}
            </Text>
          </div>
          <Text size="xs" c="dimmed" ta="right">
            {t('issued', { at: format.timestamp(serverNow()) })}
          </Text>
        </Group>
        <Divider color={palette.text} />
        <SimpleGrid cols={4} className="settlement-facts">
          <Fact label={field('driver')}>{driver.name}</Fact>
          <Fact label={field('vehicle')}>
            {trip.vehicle.plate}
            <Text>{trip.vehicle.model}</Text>
          </Fact>
          <Fact label={t('started')}>{reading(trip.startedAt, trip.startOdometer)}</Fact>
          <Fact label={t('ended')}>{reading(trip.endedAt, trip.endOdometer)}</Fact>
        </SimpleGrid>
        {(trip.status === 'available' || trip.status === 'in_progress') && (
          <Banner tone="neutral">{t('provisional')}</Banner>
        )}
        <Ledger settlement={settlement} />
        <SimpleGrid
          className="settlement-ending"
          cols={2}
          spacing={40}
          verticalSpacing={72}
          style={{ breakInside: 'avoid' }}
        >
          <TripFigures settlement={settlement} />
          <Balance settlement={settlement} />
          {[driver.name, company.name].map((name, index) => (
            <Text key={index} ta="center" pt={4} style={{ borderTop: `1px solid ${palette.text}` }}>
              {name}
            </Text>
          ))}
        </SimpleGrid>
      </Stack>
    </Card>
  );
};
