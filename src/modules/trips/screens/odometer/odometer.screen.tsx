import { mayDriverCorrectStart } from '@haulnote/contract/corrections/correction.rule';
import { LONG_TRIP_KM } from '@haulnote/contract/trips/trip.rule';
import { Controller } from 'react-hook-form';
import type { Routes } from '../../../../navigation/routes';
import { FormScreen } from '../../../../shared/forms/form-screen.component';
import { TextField } from '../../../../shared/forms/text-field.component';
import { useFormat, useText } from '../../../../shared/i18n/text.hook';
import { Checkbox } from '../../../../shared/ui/checkbox.component';
import { ConfirmSheet } from '../../../../shared/ui/confirm-sheet.component';
import { TrackingDisclosure } from '../../../locations';
import { AcceptanceWarning } from '../../components/acceptance-trouble.component';
import { CorrectStartButton } from '../../components/correct-start-button.component';
import { LocationExplainer } from '../../components/location-explainer.component';
import { TripProgress } from '../../components/trip-progress.component';
import { withTrip } from '../../components/with-trip.component';
import { odometerText } from '../../odometer.locales';
import { tripsText } from '../../trips.locales';
import { useOdometerViewModel } from './odometer.view-model';

export const OdometerScreen = withTrip<Routes['Odometer']>(function Odometer({ trip, ...params }) {
  const t = useText(tripsText);
  const ofOdometer = useText(odometerText);
  const { number } = useFormat();
  const model = useOdometerViewModel(trip, params);
  const { reading } = model;
  const isStart = params.step === 'start';
  const title = t(isStart ? 'startTrip' : 'endTrip');
  const driven = (reading ?? 0) - (trip.startOdometer ?? 0);
  const isStartInDoubt = !isStart && reading !== null && (driven < 0 || driven > LONG_TRIP_KM);
  // A refused end shows its trip as finished, though the server has it running.
  const offersCorrection =
    isStartInDoubt && mayDriverCorrectStart({ ...trip, status: 'in_progress' });
  const question = isStart
    ? {
        title: ofOdometer('unlikelyTitle', { km: number(reading ?? 0) }),
        text: ofOdometer('unlikelyText', { last: number(model.lastReading ?? 0) }),
        yes: ofOdometer('unlikelyConfirm'),
      }
    : {
        title: t('longTitle', { km: number(driven) }),
        text: t('longText', { limit: number(LONG_TRIP_KM) }),
        yes: t('longConfirm'),
      };

  const hint = (): string | undefined => {
    if (reading !== null)
      return t(isStart || driven < 0 ? 'readAs' : 'driven', {
        km: number(reading),
        driven: number(driven),
      });
    const known = isStart ? model.lastReading : trip.startOdometer;
    return known === null
      ? undefined
      : t(isStart ? 'lastReading' : 'startReading', { km: number(known) });
  };

  return (
    <FormScreen
      title={title}
      subtitle={trip.code}
      saveLabel={title}
      submission={model}
      refusal={model.isBlocked ? t('finishCurrentFirst') : null}
    >
      {!isStart && <AcceptanceWarning deliveries={trip.deliveries} />}
      <TextField
        control={model.form.control}
        name="odometer"
        label={t(isStart ? 'odometer' : 'finalOdometer')}
        hint={hint()}
        icon="speedometer-outline"
        unit="km"
        inputMode="numeric"
        onSubmitEditing={model.submit}
      />
      {offersCorrection && <CorrectStartButton tripId={trip.id} variant="outline" />}
      {!params.recordId && (
        <Controller
          control={model.form.control}
          name="logsDriving"
          render={({ field }) => (
            <Checkbox
              label={t(`logsDriving.${params.step}`)}
              isChecked={field.value}
              onChange={field.onChange}
            />
          )}
        />
      )}
      {isStart && <TrackingDisclosure />}
      <TripProgress trip={trip} />
      {isStart && <LocationExplainer />}
      {model.isConfirming && (
        <ConfirmSheet
          icon="speedometer-outline"
          tone="unsent"
          title={question.title}
          text={question.text}
          confirm={{ label: question.yes, onPress: model.confirmReading }}
          cancelLabel={t('longCancel')}
          onCancel={model.cancelConfirmation}
        />
      )}
    </FormScreen>
  );
});
