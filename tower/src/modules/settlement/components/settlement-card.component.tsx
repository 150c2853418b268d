import { isOpen } from '@haulnote/contract/planning/company-trip.rule';
import type { Account } from '@haulnote/contract/settlement/settlement.rule';
import type { Trip } from '@haulnote/contract/trips/trip.schema';
import { paymentLine } from '@haulnote/presentation/settlement/settlement-lines.util';
import { settlementText } from '@haulnote/presentation/settlement/settlement.locales';
import { Anchor, Button, Card, Divider, Group, Stack, Title } from '@mantine/core';
import { useDisclosure } from '@mantine/hooks';
import type { ReactNode } from 'react';
import { IoPrintOutline } from 'react-icons/io5';
import { Link } from 'react-router';
import { useFormat, useText } from '../../../shared/i18n/text.hook';
import { AddButton } from '../../../shared/ui/add-button.component';
import { UnsentWarning } from '../../accounts';
import { settlingText } from '../settling.locales';
import { AdvanceDialog } from './advance-dialog.component';
import { EachSettlement, type DriverSettlement } from './each-settlement.component';
import { EntryRow } from './entry-row.component';
import { Balance, TripFigures } from './figures.component';
import { SettleButton } from './settle-button.component';

const DriverAccount = ({ trip, driver, settlement }: DriverSettlement): ReactNode => {
  const t = useText(settlingText);
  const words = useText(settlementText);
  const format = useFormat();
  const [isAdding, adding] = useDisclosure();
  const isPresentDriver = driver.id === trip.driverId;
  const isOver = !isPresentDriver || !isOpen(trip);
  const renderSettleButton = (account: Account): ReactNode => (
    <SettleButton key={account.balance} tripId={trip.id} driverId={driver.id} account={account} />
  );
  return (
    <>
      {!isPresentDriver && (
        <>
          <Divider />
          <Title order={3}>{t('earlierDriver', { name: driver.name })}</Title>
        </>
      )}
      {trip.status !== 'available' && <UnsentWarning driverId={driver.id} />}
      <Balance settlement={settlement} renderAction={isOver ? renderSettleButton : undefined} />
      {trip.status !== 'available' && <TripFigures settlement={settlement} />}
      {settlement.advances.length > 0 && (
        <div>
          <Title order={3}>{words('advanced')}</Title>
          {settlement.advances.map(advance => (
            <EntryRow
              key={advance.id}
              kind="advance"
              {...advance}
              details={[advance.note]}
              amount={format.money(advance.amount, advance.currency)}
            />
          ))}
        </div>
      )}
      {settlement.payments.length > 0 && (
        <div>
          <Title order={3}>{t('payments')}</Title>
          {settlement.payments.map(payment => {
            const { label, value } = paymentLine(payment.amount, payment.currency, words, format);
            return (
              <EntryRow
                key={payment.id}
                kind="payment"
                {...payment}
                details={[label, payment.authorName]}
                amount={value}
              />
            );
          })}
        </div>
      )}
      {isPresentDriver && (
        <AddButton variant="default" w="100%" onClick={adding.open}>
          {t('record')}
        </AddButton>
      )}
      {isAdding && <AdvanceDialog trip={trip} driver={driver} onClose={adding.close} />}
    </>
  );
};

export const SettlementCard = ({ trip }: { trip: Trip }): ReactNode => {
  const t = useText(settlingText);
  const title = useText(settlementText)('title');
  return (
    <Card component="section" aria-label={title}>
      <Stack gap="sm">
        <Group justify="space-between">
          <Title order={2}>{title}</Title>
          <Button
            component={Link}
            to={`/trips/${trip.id}/settlement`}
            variant="default"
            size="xs"
            leftSection={<IoPrintOutline size={16} aria-hidden />}
          >
            {t('print')}
          </Button>
        </Group>
        <EachSettlement trip={trip} as={DriverAccount} />
        {trip.expenses.length > 0 && (
          <Anchor component={Link} to={`/expenses?tripId=${trip.id}`} ta="center">
            {t('seeExpenses')}
          </Anchor>
        )}
      </Stack>
    </Card>
  );
};
