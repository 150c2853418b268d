import type { Trip } from '@haulnote/contract/trips/trip.schema';
import { checkTypedOdometer, readOdometer } from '@haulnote/contract/trips/typed-odometer.rule';
import { useNavigation } from '@react-navigation/native';
import { useWatch } from 'react-hook-form';
import { useWorkspace } from '../../../../shared/app.context';
import { useRecordForm, type RecordForm } from '../../../../shared/forms/record-form.hook';
import { useText } from '../../../../shared/i18n/text.hook';
import { showToast } from '../../../../shared/ui/toast.component';
import { odometerText } from '../../odometer.locales';

interface CorrectionValues {
  id: string;
  odometer: string;
}

interface StartCorrectionViewModel extends RecordForm<CorrectionValues> {
  /** The typed reading, once it is a number. */
  reading: number | null;
}

export const useStartCorrectionViewModel = (trip: Trip): StartCorrectionViewModel => {
  const t = useText(odometerText);
  const navigation = useNavigation();
  const { outbox, clock } = useWorkspace();
  const recordForm = useRecordForm<CorrectionValues>({
    draftKey: `start_correction/${trip.id}`,
    blank: () => ({ odometer: '' }),
    check: ({ odometer }) => checkTypedOdometer('odometer', odometer),
    save: ({ id, odometer }) =>
      outbox.save([
        {
          id,
          kind: 'start_correction',
          trip: { id: trip.id, code: trip.code },
          payload: { odometer: readOdometer(odometer), at: new Date(clock.now()).toISOString() },
        },
      ]),
    onSaved: () => {
      showToast(t('corrected'));
      navigation.goBack();
    },
  });
  const reading = readOdometer(useWatch({ control: recordForm.form.control, name: 'odometer' }));
  return { ...recordForm, reading: Number.isNaN(reading) ? null : reading };
};
