import { LIMITS } from '@haulnote/contract/core/limits';
import type { Delivery } from '@haulnote/contract/deliveries/delivery.schema';
import { OUTCOMES } from '@haulnote/contract/deliveries/note.schema';
import type { Trip } from '@haulnote/contract/trips/trip.schema';
import { termText } from '@haulnote/presentation/text/term.locales';
import { useState, type ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import type { Routes } from '../../../../navigation/routes';
import { ChoiceField } from '../../../../shared/forms/choice-field.component';
import { FormScreen } from '../../../../shared/forms/form-screen.component';
import { NoLocation } from '../../../../shared/forms/no-location.component';
import { PhotosField } from '../../../../shared/forms/photos-field.component';
import { TextField } from '../../../../shared/forms/text-field.component';
import { useFormat, useText } from '../../../../shared/i18n/text.hook';
import { statusTones } from '../../../../shared/theme';
import { ConfirmSheet } from '../../../../shared/ui/confirm-sheet.component';
import { withTrip } from '../../../trips';
import { FilesField } from '../../components/files-field.component';
import { OccurrenceField } from '../../components/occurrence-field.component';
import { QuantitiesField } from '../../components/quantities-field.component';
import { ReceiverFields } from '../../components/receiver-fields.component';
import { SignatureField } from '../../components/signature-field.component';
import { StopGone } from '../../components/stop-gone.component';
import { deliveriesText } from '../../deliveries.locales';
import { isHandOver, itemsOfStop } from '../../note-draft.rule';
import { useNoteFormViewModel } from './note-form.view-model';

const NoteForm = ({
  trip,
  delivery,
  params,
}: {
  trip: Trip;
  delivery: Delivery;
  params: Routes['NoteForm'];
}): ReactNode => {
  const t = useText(deliveriesText);
  const term = useText(termText);
  const format = useFormat();
  const model = useNoteFormViewModel(trip, delivery, params);
  const {
    form: {
      control,
      formState: { errors },
    },
    setting,
    signing,
    change,
    keepDraft,
  } = model;
  const [outcome, occurrenceCode, signature, photos, files] = useWatch({
    control,
    name: ['outcome', 'occurrenceCode', 'signature', 'photos', 'files'],
  });
  const isDelivered = outcome === 'delivered';

  const outcomes = OUTCOMES.filter(
    value => value !== 'partial' || itemsOfStop(delivery).length > 0,
  ).map(value => ({
    value,
    tone: statusTones[value],
    label: value === 'attempted' ? t('attempt') : term(`status.${value}`),
  }));
  const occurrence = (
    <OccurrenceField
      types={setting.occurrenceTypes}
      code={occurrenceCode}
      isOptional={isDelivered}
      problem={errors.occurrenceCode?.message}
      onChange={code => change({ occurrenceCode: code })}
    />
  );
  const receiver = (
    <>
      <SignatureField signature={signature} signing={signing} problem={errors.signature?.message} />
      <ReceiverFields control={control} setting={setting} onChange={change} />
    </>
  );

  // What the outcome requires comes first, so that the usual note needs no scrolling.
  return (
    <FormScreen
      title={t('noteTitle')}
      subtitle={delivery.customer.name}
      submission={model}
      scrollEnabled={!signing.isDrawing}
    >
      <ChoiceField control={control} name="outcome" label={t('outcome')} choices={outcomes} />
      {!isDelivered && occurrence}
      {outcome === 'partial' && (
        <QuantitiesField
          // A try to save clears its search, which could hide a marked field.
          key={model.tries}
          form={model.form}
          delivery={delivery}
          problem={errors.quantities?.all?.message}
        />
      )}
      {isHandOver(outcome) && receiver}
      <PhotosField
        fieldId={model.form.getValues('id')}
        label={t('photos', { count: photos.length, limit: LIMITS.photosPerNote })}
        photos={photos}
        limit={LIMITS.photosPerNote}
        problem={errors.photos?.message}
        keepDraft={keepDraft}
        onChange={changed => change({ photos: changed })}
      />
      {outcome === 'refused' && receiver}
      <FilesField
        files={files}
        keepDraft={keepDraft}
        onChange={changed => change({ files: changed })}
      />
      {isDelivered && occurrence}
      <TextField control={control} name="text" label={t('text')} multiline />
      <NoLocation text={t('noLocation')} />
      {model.farMetres !== null && (
        <ConfirmSheet
          icon="location-outline"
          tone="unsent"
          title={t('farTitle', { distance: format.distance(model.farMetres) })}
          text={t('farText', { customer: delivery.customer.name })}
          confirm={{ label: t('farConfirm'), onPress: model.saveAnyway }}
          cancelLabel={t('farCancel')}
          onCancel={model.dismissDistance}
        />
      )}
    </FormScreen>
  );
};

export const NoteFormScreen = withTrip<Routes['NoteForm']>(function NoteFormOfStop({
  trip,
  ...params
}) {
  const current = trip.deliveries.find(({ id }) => id === params.deliveryId);
  // If the Tower takes the stop away mid-signature, the note can still be saved as evidence.
  const [atOpening] = useState(current);
  const delivery = current ?? atOpening;
  return delivery ? (
    <NoteForm trip={trip} delivery={delivery} params={params} />
  ) : (
    <StopGone tripCode={trip.code} />
  );
});
