import type { Account } from '@haulnote/contract/settlement/settlement.rule';
import { Button } from '@mantine/core';
import { useState, type ReactNode } from 'react';
import { v4 as uuid } from 'uuid';
import { useRequest } from '../../../shared/hooks/request.hook';
import { useText } from '../../../shared/i18n/text.hook';
import { settlementRepository } from '../settlement.repository';
import { settlingText } from '../settling.locales';

interface SettleButtonProps {
  tripId: string;
  driverId: string;
  account: Account;
}

/** Give it the balance as its key: a second click then repeats one payment, and a new balance makes another. */
export const SettleButton = ({ tripId, driverId, account }: SettleButtonProps): ReactNode => {
  const t = useText(settlingText);
  const [id, setId] = useState(() => uuid());
  const payment = useRequest(settlementRepository.createPayment, {
    text: settlingText,
    onDone: () => setId(uuid()),
  });
  const body = { id, driverId, amount: account.balance, currency: account.currency };
  return (
    <Button
      fullWidth
      mt="xs"
      loading={payment.isPending}
      onClick={() => payment.mutate({ params: { id: tripId }, body })}
    >
      {t('markSettled')}
    </Button>
  );
};
