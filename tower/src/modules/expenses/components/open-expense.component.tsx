import type { CompanyExpense } from '@haulnote/contract/expenses/review.route';
import { expenseText } from '@haulnote/presentation/expenses/expense.locales';
import { useState, type ReactNode } from 'react';
import { ConflictNotice } from '../../../shared/forms/conflict-notice.component';
import { useLiveQuery } from '../../../shared/hooks/live-query.hook';
import { useText } from '../../../shared/i18n/text.hook';
import { Dialog } from '../../../shared/ui/dialog.component';
import { LoadFailure } from '../../../shared/ui/loaded.component';
import { expensesRepository } from '../expenses.repository';
import { reviewText } from '../review.locales';
import { CorrectionDialog } from './correction-dialog.component';
import { ReviewDialog } from './review-dialog.component';

interface OpenExpenseProps {
  id: string;
  /** Its row, if it is on the page, so that it opens without a wait. */
  listed: CompanyExpense | undefined;
  onClose(): void;
}

/** Holds still the copy that the operator is judging. Another operator's change is announced, never swapped in. */
export const OpenExpense = ({ id, listed, onClose }: OpenExpenseProps): ReactNode => {
  const t = useText(reviewText);
  const field = useText(expenseText);
  const { data: latest, error, refetch } = useLiveQuery(expensesRepository.one, { params: { id } });
  const [seen, setSeen] = useState(listed);
  const [correction, setCorrection] = useState<{ comment: string } | null>(null);
  if (!seen && latest) setSeen(latest);
  if (!seen)
    return (
      error && (
        <Dialog title={field('one')} onClose={onClose}>
          <LoadFailure error={error} onRetry={refetch} />
        </Dialog>
      )
    );

  const showLatest = (): void => {
    setSeen(latest);
    setCorrection(null);
  };
  const notice = latest?.reviewedAt && latest.reviewedAt > (seen.reviewedAt ?? '') && (
    <ConflictNotice choices={[{ label: t('showLatest'), choose: showLatest }]}>
      {t('changedBy', { name: latest.reviewerName })}
    </ConflictNotice>
  );
  const dialog = { expense: seen, notice, onClose };
  return correction ? (
    <CorrectionDialog {...dialog} {...correction} />
  ) : (
    <ReviewDialog {...dialog} onCorrect={comment => setCorrection({ comment })} />
  );
};
