import { settlementText } from '@haulnote/presentation/settlement/settlement.locales';
import { debtOf, type Account } from '@haulnote/contract/settlement/settlement.rule';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useFormat, useText } from '../../../shared/i18n/text.hook';
import { Row, RowGroup } from '../../../shared/ui/row.component';
import { Text } from '../../../shared/ui/text.component';
import { expensesText } from '../expenses.locales';
import { useSettlement } from '../hooks/settlement.hook';
import type { TripMoneyProps } from './with-trip-money.component';

export const RunningTotal = ({ trip }: { trip: TripMoneyProps['money'] }): ReactNode => {
  const t = useText(expensesText);
  const words = useText(settlementText);
  const { money } = useFormat();
  const navigation = useNavigation();
  const { accounts, expenses, isBalanceUnknown } = useSettlement(trip);

  const describeDebt = (account: Account): string => {
    const { debtor, amount } = debtOf(account);
    return debtor === 'nobody'
      ? words(account.state === 'settled' ? 'settled' : 'even')
      : `${t(`owes.${debtor}`)} ${money(amount, account.currency)}`;
  };

  return (
    <RowGroup>
      <View style={styles.total}>
        <Text variant="label">{t('count', { count: expenses.length })}</Text>
        {accounts.map(({ currency, total, rejected }) => (
          <View key={currency}>
            <Text variant="display" role="heading" aria-level={2}>
              {money(total, currency)}
            </Text>
            {Number(rejected) > 0 && (
              <Text variant="meta">
                {t('withoutRejected', { amount: money(rejected, currency) })}
              </Text>
            )}
          </View>
        ))}
      </View>
      <Row
        icon="calculator-outline"
        label={words('title')}
        value={isBalanceUnknown ? undefined : accounts.map(describeDebt).join('\n')}
        onPress={() => navigation.navigate('Settlement', { tripId: trip.id }, { pop: true })}
      />
    </RowGroup>
  );
};

const styles = StyleSheet.create({ total: { padding: 14, gap: 2 } });
