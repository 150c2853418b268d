import type { Trip } from '@haulnote/contract/trips/trip.schema';
import { expenseText } from '@haulnote/presentation/expenses/expense.locales';
import { useNavigation } from '@react-navigation/native';
import { useMemo, useState, type ReactNode } from 'react';
import { FlatList, View } from 'react-native';
import { Screen } from '../../../../shared/components/screen.component';
import { usePullToRefresh } from '../../../../shared/hooks/pull-to-refresh.hook';
import { useText } from '../../../../shared/i18n/text.hook';
import { layout } from '../../../../shared/theme';
import { Button } from '../../../../shared/ui/button.component';
import { Card } from '../../../../shared/ui/card.component';
import { EmptyState } from '../../../../shared/ui/empty-state.component';
import { Text } from '../../../../shared/ui/text.component';
import { DraftMark, StatusBanners } from '../../../sync-status';
import { useTakesRecords } from '../../../trips';
import { ExpenseSheet } from '../../components/expense-sheet.component';
import { ExpenseSummary } from '../../components/expense-summary.component';
import { RunningTotal } from '../../components/running-total.component';
import { withTripMoney } from '../../components/with-trip-money.component';
import { expensesText } from '../../expenses.locales';

const AddExpense = ({ trip }: { trip: Trip }): ReactNode => {
  const t = useText(expensesText);
  const navigation = useNavigation();
  return useTakesRecords(trip) ? (
    <>
      <DraftMark draftKey={`expense/${trip.id}`} />
      <Button
        icon="add"
        label={t('add')}
        onPress={() => navigation.navigate('ExpenseForm', { tripId: trip.id })}
      />
    </>
  ) : (
    <Text centred>{t(trip.status === 'available' ? 'notStarted' : 'closed')}</Text>
  );
};

export const ExpensesScreen = withTripMoney(function Expenses({ money, trip }) {
  const t = useText(expensesText);
  const field = useText(expenseText);
  const pullToRefresh = usePullToRefresh();
  const [openId, setOpenId] = useState<string | null>(null);
  const opened = money.expenses.find(({ id }) => id === openId);
  const latestFirst = useMemo(
    () => [...money.expenses].sort((a, b) => Date.parse(b.createdAt) - Date.parse(a.createdAt)),
    [money.expenses],
  );

  return (
    <Screen
      title={field('title')}
      subtitle={money.code}
      footer={trip ? <AddExpense trip={trip} /> : <Text centred>{t('closed')}</Text>}
    >
      <FlatList
        data={latestFirst}
        contentContainerStyle={layout.page}
        initialNumToRender={6}
        renderItem={({ item }) => (
          <Card onPress={() => setOpenId(item.id)}>
            <ExpenseSummary expense={item} />
          </Card>
        )}
        ListHeaderComponent={
          <View style={layout.stack}>
            <StatusBanners />
            <RunningTotal trip={money} />
          </View>
        }
        ListEmptyComponent={
          <EmptyState icon="wallet-outline" title={t('empty')} hint={t('emptyHint')} />
        }
        {...pullToRefresh}
      />
      {opened && (
        <ExpenseSheet expense={opened} tripCode={money.code} onClose={() => setOpenId(null)} />
      )}
    </Screen>
  );
});
