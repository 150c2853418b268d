import { fromWallTime, toWallTime } from '@haulnote/contract/core/company-time.util';
import { JOURNEY_TYPES, type JourneyType } from '@haulnote/contract/journey/journey.schema';
import type { LogbookLine } from '@haulnote/contract/journey/logbook-lines.rule';
import type { NewCorrection } from '@haulnote/contract/journey/logbook.route';
import type { LogbookTrip } from '@haulnote/contract/journey/logbook.schema';
import { termText } from '@haulnote/presentation/text/term.locales';
import { useState, type ReactNode } from 'react';
import { v4 as uuid } from 'uuid';
import { useApiForm } from '../../../shared/forms/api-form.hook';
import { CheckField, SelectField, TextField } from '../../../shared/forms/fields.component';
import { FormDialog } from '../../../shared/forms/form-dialog.component';
import { useText } from '../../../shared/i18n/text.hook';
import { useSession } from '../../../shared/session.context';
import { showToast } from '../../../shared/ui/toast.util';
import { timesheetsText } from '../timesheets.locales';
import { timesheetsRepository } from '../timesheets.repository';

interface CorrectionDialogProps {
  driverId: string;
  /** Null to add an event. */
  original: LogbookLine | null;
  /** Where an added event may go, the likeliest first. */
  trips: readonly LogbookTrip[];
  /** The time that the form opens on. */
  at: number;
  onClose(): void;
}

interface Values {
  tripId: string;
  type: JourneyType | null;
  at: string;
  isRemoval: boolean;
  reason: string;
}

const WALL_TIME = /^\d{4}-\d\d-\d\dT/;

export const CorrectionDialog = ({
  driverId,
  original,
  trips,
  at,
  onClose,
}: CorrectionDialogProps): ReactNode => {
  const t = useText(timesheetsText);
  const term = useText(termText);
  const { timeZone } = useSession().company;
  const [id] = useState(() => uuid());
  const shownTime = toWallTime(at, timeZone);

  // An untouched time keeps its instant, since the hour in which clocks go back is shown twice.
  const instantOf = (typed: string): string => {
    if (original && typed === shownTime) return new Date(at).toISOString();
    return WALL_TIME.test(typed) ? fromWallTime(typed, timeZone) : typed;
  };
  const bodyOf = (values: Values): NewCorrection => ({
    ...values,
    id,
    type: values.type as JourneyType,
    at: instantOf(values.isRemoval ? shownTime : values.at),
    replacesId: original?.id ?? null,
  });
  const form = useApiForm<Values, unknown>({
    text: timesheetsText,
    initial: {
      tripId: original?.tripId ?? trips[0]?.id ?? '',
      type: original?.type ?? null,
      at: shownTime,
      isRemoval: false,
      reason: '',
    },
    check: values => timesheetsRepository.correct.check(bodyOf(values)),
    send: values =>
      timesheetsRepository.correct.send({ params: { id: driverId }, body: bodyOf(values) }),
    onDone: () => {
      showToast(t('saved'));
      onClose();
    },
  });
  const isRemoval = form.watch('isRemoval');

  return (
    <FormDialog title={t(original ? 'correctTitle' : 'add')} form={form} onClose={onClose}>
      {!original && trips.length > 1 && (
        <SelectField
          form={form}
          name="tripId"
          label={t('trip')}
          data={trips.map(trip => ({ value: trip.id, label: trip.code }))}
        />
      )}
      <SelectField
        form={form}
        name="type"
        label={t('event')}
        disabled={isRemoval}
        data={JOURNEY_TYPES.map(value => ({ value, label: term(`journey.${value}`) }))}
      />
      <TextField
        form={form}
        name="at"
        type="datetime-local"
        label={t('time')}
        disabled={isRemoval}
      />
      {original && <CheckField form={form} name="isRemoval" label={t('isRemoval')} />}
      <TextField
        form={form}
        name="reason"
        label={t('reason')}
        description={t(original ? 'reasonHint' : 'addedReasonHint')}
      />
    </FormDialog>
  );
};
