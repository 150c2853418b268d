import { expenseText } from '@haulnote/presentation/expenses/expense.locales';
import { useNavigation } from '@react-navigation/native';
import { useMemo, useState } from 'react';
import { FlatList, View } from 'react-native';
import type { Routes } from '../../../../navigation/routes';
import { Screen } from '../../../../shared/components/screen.component';
import { usePullToRefresh } from '../../../../shared/hooks/pull-to-refresh.hook';
import { useText } from '../../../../shared/i18n/text.hook';
import { layout } from '../../../../shared/theme';
import { Button } from '../../../../shared/ui/button.component';
import { Card } from '../../../../shared/ui/card.component';
import { EmptyState } from '../../../../shared/ui/empty-state.component';
import { Text } from '../../../../shared/ui/text.component';
import { DraftMark, StatusBanners } from '../../../sync';
import { withTrip, useTakesRecords } from '../../../trips';
import { ExpenseSheet } from '../../components/expense-sheet.component';
import { ExpenseSummary } from '../../components/expense-summary.component';
import { RunningTotal } from '../../components/running-total.component';
import { expensesText } from '../../expenses.locales';

export const ExpensesScreen = withTrip<Routes['Expenses']>(function Expenses({ trip }) {
  const t = useText(expensesText);
  const field = useText(expenseText);
  const navigation = useNavigation();
  const pullToRefresh = usePullToRefresh();
  const takesRecords = useTakesRecords(trip);
  const [openId, setOpenId] = useState<string | null>(null);
  const opened = trip.expenses.find(({ id }) => id === openId);
  const latestFirst = useMemo(
    () => [...trip.expenses].sort((a, b) => Date.parse(b.createdAt) - Date.parse(a.createdAt)),
    [trip.expenses],
  );

  const footer = takesRecords ? (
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

  return (
    <Screen title={field('title')} subtitle={trip.code} footer={footer}>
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
            <RunningTotal trip={trip} />
          </View>
        }
        ListEmptyComponent={
          <EmptyState icon="wallet-outline" title={t('empty')} hint={t('emptyHint')} />
        }
        {...pullToRefresh}
      />
      {opened && (
        <ExpenseSheet expense={opened} tripCode={trip.code} onClose={() => setOpenId(null)} />
      )}
    </Screen>
  );
});
