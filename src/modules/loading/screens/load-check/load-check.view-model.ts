import { digestOfGoods } from '@haulnote/contract/deliveries/goods.rule';
import {
  createTickTest,
  linesToLoad,
  loadStateOf,
  type LoadLine,
  type Tick,
} from '@haulnote/contract/loading/load.rule';
import type { Trip } from '@haulnote/contract/trips/trip.schema';
import { useNavigation } from '@react-navigation/native';
import { useMemo, useRef, useState } from 'react';
import { useWatch } from 'react-hook-form';
import { isoNow } from '../../../../core/clock';
import { useWorkspace } from '../../../../shared/app.context';
import { useRecordForm, type Submission } from '../../../../shared/forms/record-form.hook';
import { useText } from '../../../../shared/i18n/text.hook';
import { showToast } from '../../../../shared/ui/toast.component';
import type { Draft } from '../../../../store/drafts/drafts.slice';
import { useAppSelector } from '../../../../store/store.hook';
import { selectIsWithdrawn } from '../../../catalog';
import { loadCheckText } from '../../load-check.locales';

interface LoadDraft extends Draft {
  ticks: Required<Tick>[];
}

interface LoadCheckViewModel extends Pick<Submission, 'isSaving' | 'saveError'> {
  lines: LoadLine[];
  tickedCount: number;
  isTripGone: boolean;
  isTicked(line: LoadLine): boolean;
  tick(line: LoadLine, isLoaded: boolean): void;
  finish(): void;
  /** Set while the driver is asked whether these are really missing. */
  question: { missing: LoadLine[]; confirm(): void; cancel(): void } | null;
}

const idsOf = (lines: readonly LoadLine[]): string[] => lines.map(({ invoice }) => invoice.id);

const tickOf = ({ invoice }: LoadLine): Required<Tick> => ({
  id: invoice.id,
  goodsDigest: digestOfGoods(invoice),
});

export const useLoadCheckViewModel = (trip: Trip): LoadCheckViewModel => {
  const t = useText(loadCheckText);
  const navigation = useNavigation();
  const { outbox, clock } = useWorkspace();
  const isWithdrawn = useAppSelector(state => selectIsWithdrawn(state, trip.id));
  const lines = useMemo(() => linesToLoad(trip), [trip]);
  const [asked, setAsked] = useState<LoadLine[] | null>(null);
  // Only what the driver was asked about is reported, whatever the office adds meanwhile.
  const reported = useRef<LoadLine[]>([]);

  const { form, change, keepDraft, submit, isSaving, saveError } = useRecordForm<LoadDraft>({
    draftKey: `load/${trip.id}/${trip.vehicleId}`,
    blank: () => ({ ticks: loadStateOf(trip)?.loaded.map(tickOf) ?? [] }),
    check: () => ({}),
    save: ({ id, ticks }) => {
      const missingInvoiceIds = idsOf(reported.current);
      const loaded = ticks.filter(tick => !missingInvoiceIds.includes(tick.id));
      const payload = {
        vehicleId: trip.vehicleId,
        at: isoNow(clock),
        loadedInvoiceIds: loaded.map(tick => tick.id),
        goodsDigests: loaded.map(tick => tick.goodsDigest),
        missingInvoiceIds,
      };
      return outbox.save([
        { id, kind: 'load_check', trip: { id: trip.id, code: trip.code }, payload },
      ]);
    },
    onSaved: () => {
      navigation.goBack();
      showToast(t('saved'));
    },
  });
  const isTicked = createTickTest(useWatch({ control: form.control, name: 'ticks' }));
  const unticked = lines.filter(line => !isTicked(line));

  const saveWith = (missing: LoadLine[]): void => {
    reported.current = missing;
    setAsked(null);
    submit();
  };

  return {
    lines,
    isSaving,
    saveError,
    isTicked,
    tickedCount: lines.length - unticked.length,
    isTripGone: isWithdrawn || trip.status === 'cancelled',
    tick: (line, isLoaded) => {
      const before = form.getValues('ticks');
      if (createTickTest(before)(line) === isLoaded) return;
      const others = before.filter(({ id }) => id !== line.invoice.id);
      change({ ticks: isLoaded ? [...others, tickOf(line)] : others });
      keepDraft();
    },
    finish: () => (unticked.length > 0 ? setAsked(unticked) : saveWith([])),
    question: asked && {
      missing: asked,
      confirm: () => saveWith(asked),
      cancel: () => setAsked(null),
    },
  };
};
