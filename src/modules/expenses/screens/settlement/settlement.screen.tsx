import { debtOf, type Account } from '@haulnote/contract/settlement/settlement.rule';
import { expenseText } from '@haulnote/presentation/expenses/expense.locales';
import { balanceLines, tripLines } from '@haulnote/presentation/settlement/settlement-lines.util';
import { settlementText } from '@haulnote/presentation/settlement/settlement.locales';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { RefreshControl, ScrollView, View } from 'react-native';
import { Screen } from '../../../../shared/components/screen.component';
import { usePullToRefresh } from '../../../../shared/hooks/pull-to-refresh.hook';
import { useFormat, useText } from '../../../../shared/i18n/text.hook';
import { layout, tones } from '../../../../shared/theme';
import { Banner } from '../../../../shared/ui/banner.component';
import { Button } from '../../../../shared/ui/button.component';
import { Card, Section } from '../../../../shared/ui/card.component';
import { Row, RowGroup } from '../../../../shared/ui/row.component';
import { Text } from '../../../../shared/ui/text.component';
import { itemsOf } from '../../../../store/outbox/item.rule';
import { selectPendingItems } from '../../../../store/outbox/outbox.selector';
import { useAppSelector } from '../../../../store/store.hook';
import { BringBack } from '../../../closing';
import { tripsText } from '../../../trips';
import { Lines } from '../../components/lines.component';
import { withTripMoney } from '../../components/with-trip-money.component';
import { expensesText } from '../../expenses.locales';
import { useSettlement } from '../../hooks/settlement.hook';

const BalanceCard = ({ account }: { account: Account }): ReactNode => {
  const t = useText(expensesText);
  const words = useText(settlementText);
  const format = useFormat();
  const { debtor, amount } = debtOf(account);
  const tone = debtor === 'driver' ? 'action' : 'done';
  return (
    <Card tone={tone}>
      <View accessible>
        <Text variant="title" colour={tones[tone].ink}>
          {debtor === 'nobody'
            ? words(account.state === 'settled' ? 'settled' : 'even')
            : t(`owes.${debtor}`)}
        </Text>
        <Text variant="display">{format.money(amount, account.currency)}</Text>
        {account.state === 'reopened' && <Text>{words('reopened')}</Text>}
      </View>
      <Lines lines={balanceLines(account, words, format)} />
    </Card>
  );
};

export const SettlementScreen = withTripMoney(function Settlement({ money, trip }) {
  const t = useText(expensesText);
  const field = useText(expenseText);
  const trips = useText(tripsText);
  const words = useText(settlementText);
  const format = useFormat();
  const navigation = useNavigation();
  const pullToRefresh = usePullToRefresh();
  const settlement = useSettlement(money);
  const { accounts, advances, unreviewedCount, isBalanceUnknown } = settlement;
  const unsentCount = useAppSelector(
    state =>
      itemsOf(selectPendingItems(state), 'expense').filter(item => item.trip.id === money.id)
        .length,
  );

  return (
    <Screen
      title={trip?.status === 'finished' ? trips('summary') : words('title')}
      subtitle={money.code}
      footer={<Button label={t('done')} onPress={navigation.goBack} />}
    >
      <ScrollView
        contentContainerStyle={layout.page}
        refreshControl={<RefreshControl {...pullToRefresh} />}
      >
        {trip ? (
          <BringBack trip={trip} />
        ) : (
          <Banner tone="neutral" icon="swap-horizontal-outline" text={t('formerTrip')} />
        )}
        {isBalanceUnknown ? (
          <Banner tone="neutral" icon="arrow-up-circle-outline" text={t('balanceUnknown')} />
        ) : (
          accounts.map(account => <BalanceCard key={account.currency} account={account} />)
        )}
        {unsentCount > 0 && (
          <Banner
            tone="unsent"
            icon="phone-portrait-outline"
            text={t('unsent', { count: unsentCount })}
          />
        )}
        {unreviewedCount > 0 && (
          <Text variant="meta">{words('unreviewed', { count: unreviewedCount })}</Text>
        )}
        {trip && (
          <Section title={words('figures')}>
            <Card>
              <Lines lines={tripLines(settlement, words, format)} />
              {trip.status === 'in_progress' && <Text variant="meta">{t('afterEnd')}</Text>}
            </Card>
          </Section>
        )}
        {advances.length > 0 && (
          <Section title={words('advanced')}>
            <Card>
              <Lines
                lines={advances.map(({ createdAt, note, amount, currency }) => ({
                  label: [format.date(createdAt), note].filter(Boolean).join(' · '),
                  value: format.money(amount, currency),
                }))}
              />
            </Card>
          </Section>
        )}
        <RowGroup>
          <Row
            icon="wallet-outline"
            label={field('title')}
            onPress={() => navigation.navigate('Expenses', { tripId: money.id }, { pop: true })}
          />
        </RowGroup>
      </ScrollView>
    </Screen>
  );
});
