import { retypeNumber } from '@haulnote/contract/core/typed-number.rule';
import { doubtsAbout, lastKnownOdometer } from '@haulnote/contract/expenses/doubt.rule';
import { isOverLimit, limitOf } from '@haulnote/contract/expenses/expense.rule';
import {
  readTypedAmount,
  readTypedExpense,
  readTypedLitres,
  toTypedExpense,
  type TypedExpense,
} from '@haulnote/contract/expenses/typed-expense.rule';
import type { DoubtedExpense } from '@haulnote/presentation/expenses/doubt-wording.util';
import { useNavigation } from '@react-navigation/native';
import { useRef, useState } from 'react';
import { useWatch } from 'react-hook-form';
import { isoNow } from '../../../../core/clock';
import { useWorkspace } from '../../../../shared/app.context';
import { dayOf } from '../../../../shared/forms/date-field.component';
import { useRecordForm, type RecordForm } from '../../../../shared/forms/record-form.hook';
import { useSavedItem } from '../../../../shared/forms/saved-item.hook';
import {
  useCurrency,
  useLanguage,
  useNumberStyle,
  useText,
} from '../../../../shared/i18n/text.hook';
import { showToast } from '../../../../shared/ui/toast.component';
import type { TripDraft } from '../../../../store/drafts/drafts.slice';
import type { LocalFile, NewItem } from '../../../../store/outbox/outbox.interface';
import { useAppSelector } from '../../../../store/store.hook';
import { selectProfile } from '../../../catalog';
import type { OptionalTrip } from '../../../trips';
import { expensesText } from '../../expenses.locales';

interface ExpenseDraft extends TypedExpense, TripDraft {
  receipt: LocalFile | null;
}

interface ExpenseFormViewModel extends RecordForm<ExpenseDraft> {
  isFuel: boolean;
  currency: string;
  /** What the typed numbers were read as, once they are numbers. */
  amount: string | undefined;
  litres: string | undefined;
  isOdometerPrefilled: boolean;
  /** Set while the form asks about an unlikely date or odometer. */
  doubted: DoubtedExpense | null;
  answerDoubts(isRight: boolean): void;
  /** The category's limit, while the amount is above it. */
  passedLimit: string | null;
  receipt: LocalFile | null;
}

const UNTYPED: TypedExpense = {
  category: '',
  amount: '',
  date: '',
  litres: '',
  odometer: '',
  paidBy: 'driver',
  note: '',
};

export const useExpenseFormViewModel = (
  { trip, tripLabel }: OptionalTrip,
  recordId?: string,
): ExpenseFormViewModel => {
  const t = useText(expensesText);
  const language = useLanguage();
  const numberStyle = useNumberStyle();
  const navigation = useNavigation();
  const { outbox, clock } = useWorkspace();
  const edited = useSavedItem('expense', recordId);
  const companyCurrency = useCurrency();
  const company = useAppSelector(state => selectProfile(state)?.company);
  const [doubted, setDoubted] = useState<DoubtedExpense | null>(null);
  const confirmed = useRef<DoubtedExpense['facts']>(undefined);
  const saved = trip?.expenses.find(({ id }) => id === recordId) ?? edited?.payload;
  const currency = saved?.currency ?? companyCurrency;
  const knownOdometer = String((trip && lastKnownOdometer(trip)) ?? '');

  const blank = (): Omit<ExpenseDraft, 'id'> & { id?: string } => {
    const typed = saved ? toTypedExpense(saved, numberStyle) : UNTYPED;
    return {
      ...typed,
      ...(recordId && { id: recordId }),
      trip: tripLabel,
      numberStyle,
      odometer: typed.odometer || knownOdometer,
      receipt: edited?.file ?? null,
    };
  };

  const resume = (draft: ExpenseDraft): ExpenseDraft => {
    const retyped = (typed: string): string =>
      retypeNumber(typed, draft.numberStyle ?? language, numberStyle);
    return { ...draft, numberStyle, amount: retyped(draft.amount), litres: retyped(draft.litres) };
  };

  // No date means the day of saving, so that a draft left from yesterday does not backdate.
  const read = (draft: ExpenseDraft): ReturnType<typeof readTypedExpense> =>
    readTypedExpense({ ...draft, date: draft.date || dayOf(clock.now()) }, numberStyle);

  const save = async (draft: ExpenseDraft): Promise<false | void> => {
    const { facts } = read(draft);
    const doubts = doubtsAbout(facts, trip ?? {}, clock.now());
    if (doubts.some(field => facts[field] !== confirmed.current?.[field])) {
      setDoubted({ facts, doubts, trip: trip ?? {} });
      return false;
    }
    const item: NewItem = {
      id: draft.id,
      kind: 'expense',
      trip: tripLabel,
      file: draft.receipt,
      payload: {
        ...facts,
        currency,
        createdAt: saved?.createdAt ?? isoNow(clock),
      },
    };
    // An edit of an expense that synced meanwhile is refused as locked, never saved as a second one.
    return recordId ? outbox.replace(recordId, [item]) : outbox.save([item]);
  };

  const recordForm = useRecordForm<ExpenseDraft>({
    draftKey: `expense/${recordId ?? tripLabel.id}`,
    blank,
    resume,
    check: draft => read(draft).problems,
    save,
    onSaved: () => {
      showToast(t('saved'));
      navigation.goBack();
    },
  });
  const [category, typedAmount, litres, odometer, receipt] = useWatch({
    control: recordForm.form.control,
    name: ['category', 'amount', 'litres', 'odometer', 'receipt'],
  });
  const amount = readTypedAmount(typedAmount, numberStyle).value;
  const limit = company && limitOf(company, category);

  return {
    ...recordForm,
    doubted,
    answerDoubts: isRight => {
      confirmed.current = isRight ? doubted?.facts : undefined;
      setDoubted(null);
      if (isRight) recordForm.submit();
    },
    isFuel: category === 'fuel',
    currency,
    amount,
    litres: readTypedLitres(litres, numberStyle).value,
    isOdometerPrefilled: odometer !== '' && odometer === knownOdometer,
    passedLimit: amount && limit && isOverLimit(amount, limit) ? limit : null,
    receipt,
  };
};
