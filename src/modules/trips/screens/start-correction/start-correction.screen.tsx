import type { Routes } from '../../../../navigation/routes';
import { FormScreen } from '../../../../shared/forms/form-screen.component';
import { TextField } from '../../../../shared/forms/text-field.component';
import { useFormat, useText } from '../../../../shared/i18n/text.hook';
import { Text } from '../../../../shared/ui/text.component';
import { withTrip } from '../../components/with-trip.component';
import { odometerText } from '../../odometer.locales';
import { tripsText } from '../../trips.locales';
import { useStartCorrectionViewModel } from './start-correction.view-model';

export const StartCorrectionScreen = withTrip<Routes['StartCorrection']>(function StartCorrection({
  trip,
}) {
  const t = useText(odometerText);
  const ofTrip = useText(tripsText);
  const { number } = useFormat();
  const model = useStartCorrectionViewModel(trip);
  return (
    <FormScreen title={t('title')} subtitle={trip.code} submission={model}>
      <TextField
        control={model.form.control}
        name="odometer"
        label={t('label')}
        hint={model.reading === null ? undefined : ofTrip('readAs', { km: number(model.reading) })}
        icon="speedometer-outline"
        unit="km"
        inputMode="numeric"
        onSubmitEditing={model.submit}
      />
      <Text>{t('kept', { km: number(trip.startOdometer ?? 0) })}</Text>
    </FormScreen>
  );
});
