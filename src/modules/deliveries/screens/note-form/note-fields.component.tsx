import { LIMITS } from '@haulnote/contract/core/limits';
import { OUTCOMES, type Outcome } from '@haulnote/contract/deliveries/note.schema';
import { termText } from '@haulnote/presentation/text/term.locales';
import { useState, type ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { ChoiceField } from '../../../../shared/forms/choice-field.component';
import { Field } from '../../../../shared/forms/field.component';
import { PhotosField } from '../../../../shared/forms/photos-field.component';
import { TextField } from '../../../../shared/forms/text-field.component';
import { useText } from '../../../../shared/i18n/text.hook';
import { statusTones } from '../../../../shared/theme';
import { Card } from '../../../../shared/ui/card.component';
import { FilesField } from '../../components/files-field.component';
import { InvoiceResultsField } from '../../components/invoice-results-field.component';
import { OccurrenceField } from '../../components/occurrence-field.component';
import { QuantitiesField } from '../../components/quantities-field.component';
import { ReceiverFields } from '../../components/receiver-fields.component';
import { SignatureField } from '../../components/signature-field.component';
import { StubsField } from '../../components/stubs-field.component';
import { deliveriesText } from '../../deliveries.locales';
import { isByInvoice, isHandOver } from '../../draft/note-draft.rule';
import { stubsText } from '../../stubs.locales';
import type { NoteFormViewModel } from './note-form.view-model';

interface OfModel {
  model: NoteFormViewModel;
}

const GoodsFields = ({
  model: { form, setting, revision, results, tries, change },
}: OfModel): ReactNode => {
  const t = useText(deliveriesText);
  const refusedIds = useWatch({ control: form.control, name: 'refusedInvoiceIds' });
  const { invoices } = revision;
  const [invoice] = invoices;
  if (form.getValues('isRevisionLost')) return null;
  if (invoices.length > 1)
    return (
      <InvoiceResultsField
        form={form}
        setting={setting}
        invoices={invoices}
        results={results}
        refusedIds={refusedIds}
        tries={tries}
        onChange={change}
      />
    );
  return (
    <Card>
      <Field label={t('quantities')} problem={form.formState.errors.quantities?.all?.message} />
      {/* A try to save clears its search, which could hide a marked field. */}
      {invoice && <QuantitiesField key={tries} form={form} items={invoice.items} />}
    </Card>
  );
};

/** Empty where nobody asks for stubs. */
const useStubHint = ({ received, setting }: NoteFormViewModel): string => {
  const t = useText(stubsText);
  const numbers = received
    .filter(({ id }) => setting.stubRequiredIds?.includes(id))
    .map(({ number }) => number);
  const requirement =
    numbers.length === received.length
      ? t('required')
      : t('requiredFor', { numbers: numbers.join(', ') });
  return [numbers.length > 0 && requirement, setting.stubIsSignature && t('servesAsSignature')]
    .filter(Boolean)
    .join(' ');
};

export const NoteFields = ({ model }: OfModel): ReactNode => {
  const t = useText(deliveriesText);
  const term = useText(termText);
  const stubHint = useStubHint(model);
  const { form, setting, revision, received, signing, change, keepDraft } = model;
  const {
    control,
    formState: { errors },
  } = form;
  const [id, outcome, occurrenceCode, signature, photos, files, stubs, awaitedStubId] = useWatch({
    control,
    name: [
      'id',
      'outcome',
      'occurrenceCode',
      'signature',
      'photos',
      'files',
      'stubs',
      'awaitedStubId',
    ],
  });
  const [openedWithOccurrence] = useState(occurrenceCode !== '');
  const isOccurrenceFirst = outcome !== 'delivered' || openedWithOccurrence;
  const canBePartial =
    outcome === 'partial' ||
    revision.invoices.length > 1 ||
    revision.invoices.some(({ items }) => items.length > 0);

  const outcomes = OUTCOMES.filter(value => value !== 'partial' || canBePartial).map(value => ({
    value,
    tone: statusTones[value],
    label: value === 'attempted' ? t('attempt') : term(`status.${value}`),
  }));
  const occurrence = !isByInvoice({ outcome, revision }) && (
    <OccurrenceField
      label={t('occurrence')}
      types={setting.occurrenceTypes}
      outcome={outcome}
      code={occurrenceCode}
      problem={errors.occurrenceCode?.message}
      onChange={code => change({ occurrenceCode: code })}
    />
  );
  const stubsField = received.length > 0 && (
    <StubsField
      draftId={id}
      invoices={received}
      stubs={stubs}
      awaitedStubId={awaitedStubId}
      hint={stubHint}
      problem={errors.stubs?.message}
      keepDraft={keepDraft}
      onChange={change}
    />
  );
  const receiver = (
    <>
      <SignatureField
        // Ink that was meant for other goods must not stay on the pad.
        key={revision.editedAt}
        signature={signature}
        signing={signing}
        problem={errors.signature?.message}
      />
      <ReceiverFields
        control={control}
        country={setting.country}
        lastReceiver={model.lastReceiver}
        onChange={change}
      />
    </>
  );

  // What the outcome requires comes first, so that the usual note needs no scrolling.
  return (
    <>
      <ChoiceField
        control={control}
        name="outcome"
        label={t('outcome')}
        choices={outcomes}
        onChoose={chosen => model.chooseOutcome(chosen as Outcome)}
      />
      {isOccurrenceFirst && occurrence}
      {outcome === 'partial' && <GoodsFields model={model} />}
      {stubHint !== '' && stubsField}
      {isHandOver(outcome) && receiver}
      <PhotosField
        fieldId={id}
        label={t('photos', { count: photos.length, limit: LIMITS.photosPerNote })}
        photos={photos}
        limit={LIMITS.photosPerNote}
        problem={errors.photos?.message}
        keepDraft={keepDraft}
        onChange={changed => change({ photos: changed })}
      />
      {stubHint === '' && stubsField}
      {outcome === 'refused' && receiver}
      <FilesField
        files={files}
        keepDraft={keepDraft}
        onChange={changed => change({ files: changed })}
      />
      {!isOccurrenceFirst && occurrence}
      <TextField control={control} name="text" label={t('text')} multiline />
    </>
  );
};
