import { expenseText } from '@haulnote/presentation/expenses/expense.locales';
import type { CompanyExpense } from '@haulnote/contract/expenses/review.route';
import { termText } from '@haulnote/presentation/text/term.locales';
import type { Language } from '@haulnote/contract/core/language';
import { translator } from '@haulnote/presentation/text/translate';
import type { ExportColumn } from '../exports';

export const expenseColumns = (language: Language): ExportColumn<CompanyExpense>[] => {
  const t = translator(expenseText, language);
  const term = translator(termText, language);
  return [
    { title: t('date'), kind: 'day', value: row => row.date },
    { title: t('driver'), value: row => row.driverName },
    { title: t('trip'), value: row => row.tripCode },
    { title: t('vehicle'), value: row => row.vehiclePlate },
    { title: t('category'), value: row => term(`category.${row.category}`) },
    { title: t('amount'), kind: 'money', value: row => row.amount },
    { title: t('currency'), value: row => row.currency },
    { title: t('paidBy'), value: row => term(`paidBy.${row.paidBy}`) },
    { title: t('litres'), kind: 'number', value: row => row.litres },
    { title: t('odometer'), kind: 'number', value: row => row.odometer },
    { title: t('note'), value: row => row.note },
    { title: t('review'), value: row => term(`review.${row.reviewStatus}`) },
    { title: t('reviewer'), value: row => row.reviewerName },
    { title: t('comment'), value: row => row.reviewComment },
    { title: t('originalAmount'), kind: 'money', value: row => row.originalAmount },
  ];
};
