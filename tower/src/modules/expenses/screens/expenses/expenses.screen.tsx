import { expenseText } from '@haulnote/contract/expenses/expense.locales';
import {
  EXPENSE_CATEGORIES,
  REVIEW_STATUSES,
  type ExpenseCategory,
} from '@haulnote/contract/expenses/expense.schema';
import { exportExpenses, type CompanyExpense } from '@haulnote/contract/expenses/review.route';
import { termText } from '@haulnote/contract/text/term.locales';
import { Anchor, Button, Chip, Group, Select, Text } from '@mantine/core';
import type { ReactNode } from 'react';
import { IoClose, IoWalletOutline } from 'react-icons/io5';
import { Link } from 'react-router';
import { DriverDaysFilter } from '../../../../shared/components/driver-days-filter.component';
import { ExportMenu } from '../../../../shared/components/export-menu.component';
import { MediaThumb } from '../../../../shared/components/media-thumb.component';
import { commonText } from '../../../../shared/i18n/common.locales';
import { useFormat, useText } from '../../../../shared/i18n/text.hook';
import { FilterChips } from '../../../../shared/ui/filter-chips.component';
import { Page } from '../../../../shared/ui/page.component';
import { PagedTable, type Column } from '../../../../shared/ui/paged-table.component';
import { ExpensePills } from '../../components/expense-pills.component';
import { OpenExpense } from '../../components/open-expense.component';
import { reviewText } from '../../review.locales';
import { useExpensesViewModel } from './expenses.view-model';

const useColumns = (open: (id: string) => void): Column<CompanyExpense>[] => {
  const t = useText(reviewText);
  const field = useText(expenseText);
  const term = useText(termText);
  const format = useFormat();
  return [
    {
      title: field('receipt'),
      width: 100,
      render: ({ receiptKey }) =>
        receiptKey ? (
          <MediaThumb storageKey={receiptKey} label={field('receipt')} height={40} />
        ) : (
          <Text size="xs" c="dimmed">
            {t('noReceipt')}
          </Text>
        ),
    },
    {
      title: field('one'),
      render: ({ category, litres, date }) => (
        <>
          <Text fw={600}>
            {term(`category.${category}`)}
            {litres && ` · ${format.number(litres)} L`}
          </Text>
          <Text size="xs" c="dimmed">
            {format.day(date)}
          </Text>
        </>
      ),
    },
    { title: field('driver'), render: expense => expense.driverName },
    {
      title: field('trip'),
      render: expense => (
        <Anchor component={Link} to={`/trips/${expense.tripId}`}>
          {expense.tripCode}
        </Anchor>
      ),
    },
    {
      title: field('amount'),
      align: 'right',
      render: ({ amount, currency, paidBy }) => (
        <>
          <Text fw={700}>{format.money(amount, currency)}</Text>
          <Text size="xs" c="dimmed">
            {term(`paidBy.${paidBy}`)}
          </Text>
        </>
      ),
    },
    { title: field('review'), width: 280, render: expense => <ExpensePills expense={expense} /> },
    {
      align: 'right',
      render: ({ id, reviewStatus }) => (
        <Button variant="default" size="xs" onClick={() => open(id)}>
          {t(reviewStatus === 'pending' ? 'review' : 'open')}
        </Button>
      ),
    },
  ];
};

export const ExpensesScreen = (): ReactNode => {
  const t = useText(reviewText);
  const field = useText(expenseText);
  const term = useText(termText);
  const common = useText(commonText);
  const { filters, setFilters, expenses, openId, open } = useExpensesViewModel();
  const columns = useColumns(open);
  const rows = expenses.data?.rows ?? [];
  const statuses = REVIEW_STATUSES.map(value => ({ value, label: term(`review.${value}`) }));
  const categories = EXPENSE_CATEGORIES.map(value => ({ value, label: term(`category.${value}`) }));

  return (
    <Page title={field('title')} actions={<ExportMenu route={exportExpenses} filters={filters} />}>
      <FilterChips
        label={field('review')}
        options={[{ value: '', label: common('all') }, ...statuses]}
        value={filters.status}
        onChange={status => setFilters({ status })}
      />
      <Group gap="xs">
        <Select
          aria-label={field('category')}
          allowDeselect={false}
          data={[{ value: '', label: t('allCategories') }, ...categories]}
          value={filters.category ?? ''}
          onChange={category => setFilters({ category: category as ExpenseCategory | '' })}
        />
        <DriverDaysFilter filters={filters} setFilters={setFilters} />
        {filters.tripId && (
          <Chip
            checked
            icon={<IoClose aria-hidden />}
            onChange={() => setFilters({ tripId: null })}
          >
            {rows.find(({ tripId }) => tripId === filters.tripId)?.tripCode ?? t('oneTrip')}
          </Chip>
        )}
      </Group>
      <PagedTable
        query={expenses}
        columns={columns}
        empty={{ icon: IoWalletOutline, title: t('empty'), hint: t('emptyHint') }}
      />
      {openId && (
        <OpenExpense
          key={openId}
          id={openId}
          listed={rows.find(({ id }) => id === openId)}
          onClose={() => open(null)}
        />
      )}
    </Page>
  );
};
