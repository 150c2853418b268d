import { EXPENSE_CATEGORIES, REVIEW_STATUSES } from '@haulnote/contract/expenses/expense.schema';
import type { CompanyExpense } from '@haulnote/contract/expenses/review.route';
import { expenseText } from '@haulnote/presentation/expenses/expense.locales';
import { termText } from '@haulnote/presentation/text/term.locales';
import { Button, Checkbox, Group, Text } from '@mantine/core';
import type { ReactNode } from 'react';
import { IoWalletOutline } from 'react-icons/io5';
import { commonText } from '../../../../shared/i18n/common.locales';
import { useFormat, useText } from '../../../../shared/i18n/text.hook';
import { ExportMenu } from '../../../../shared/ui/export-menu.component';
import { FilterChips } from '../../../../shared/ui/filter-chips.component';
import { FilterSelect } from '../../../../shared/ui/filter-select.component';
import { Page } from '../../../../shared/ui/page.component';
import { PagedTable, type Column } from '../../../../shared/ui/paged-table.component';
import { TwoLines } from '../../../../shared/ui/text.component';
import { DriverDaysFilter } from '../../../accounts';
import { MediaThumb } from '../../../media';
import { OneTripFilter, TripLink } from '../../../trips';
import { ApprovalBar } from '../../components/approval-bar.component';
import { ExpensePills } from '../../components/expense-pills.component';
import { LimitsDialog } from '../../components/limits-dialog.component';
import { OpenExpense } from '../../components/open-expense.component';
import { reviewText } from '../../review.locales';
import { useExpensesViewModel, type Approval } from './expenses.view-model';

const useColumns = (
  open: (id: string) => void,
  { chosen, choose }: Approval,
): Column<CompanyExpense>[] => {
  const t = useText(reviewText);
  const field = useText(expenseText);
  const term = useText(termText);
  const format = useFormat();
  return [
    {
      width: 36,
      render: expense =>
        expense.reviewStatus === 'pending' && (
          <Checkbox
            aria-label={t('select', {
              name: `${term(`category.${expense.category}`)} ${format.money(expense.amount, expense.currency)}`,
            })}
            checked={chosen.includes(expense)}
            onChange={({ target }) =>
              choose(
                target.checked ? [...chosen, expense] : chosen.filter(other => other !== expense),
              )
            }
          />
        ),
    },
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
        <TwoLines fw={600} detail={format.day(date)}>
          {term(`category.${category}`)}
          {litres && ` · ${format.number(litres)} L`}
        </TwoLines>
      ),
    },
    { title: field('driver'), render: expense => expense.driverName },
    {
      title: field('trip'),
      render: expense => <TripLink id={expense.tripId} code={expense.tripCode} />,
    },
    {
      title: field('amount'),
      align: 'right',
      render: ({ amount, currency, paidBy }) => (
        <TwoLines fw={700} detail={term(`paidBy.${paidBy}`)}>
          {format.money(amount, currency)}
        </TwoLines>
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
  const model = useExpensesViewModel();
  const { filters, setFilters, page, openId, open, approval } = model;
  const columns = useColumns(open, approval);
  const rows = page.data?.rows ?? [];
  const statuses = REVIEW_STATUSES.map(value => ({ value, label: term(`review.${value}`) }));

  return (
    <Page
      title={field('title')}
      actions={
        <>
          {model.canEditLimits && (
            <Button variant="default" onClick={model.editingLimits.open}>
              {t('limits')}
            </Button>
          )}
          <ExportMenu download={model.exportList} filters={filters} />
        </>
      }
    >
      <FilterChips
        label={field('review')}
        options={[{ value: '', label: common('all') }, ...statuses]}
        value={filters.status}
        onChange={status => setFilters({ status })}
      />
      <Group gap="xs">
        <FilterSelect
          label={field('category')}
          placeholder={t('allCategories')}
          values={EXPENSE_CATEGORIES}
          nameOf={category => term(`category.${category}`)}
          value={filters.category}
          onChange={category => setFilters({ category })}
        />
        <DriverDaysFilter filters={filters} setFilters={setFilters} />
        <OneTripFilter
          id={filters.tripId}
          rows={rows}
          onClear={() => setFilters({ tripId: null })}
        />
      </Group>
      {rows.length > 0 && <ApprovalBar approval={approval} totals={model.totals} />}
      <PagedTable
        query={page}
        columns={columns}
        empty={{ icon: IoWalletOutline, title: t('empty'), hint: t('emptyHint') }}
      />
      {model.isEditingLimits && <LimitsDialog onClose={model.editingLimits.close} />}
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
