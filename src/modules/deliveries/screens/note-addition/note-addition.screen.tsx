import { LIMITS } from '@haulnote/contract/core/limits';
import { useWatch } from 'react-hook-form';
import type { Routes } from '../../../../navigation/routes';
import { FormScreen } from '../../../../shared/forms/form-screen.component';
import { PhotosField } from '../../../../shared/forms/photos-field.component';
import { useText } from '../../../../shared/i18n/text.hook';
import { withOptionalTrip } from '../../../trips';
import { StubsField } from '../../components/stubs-field.component';
import { stubsText } from '../../stubs.locales';
import { useNoteAdditionViewModel } from './note-addition.view-model';

export const NoteAdditionScreen = withOptionalTrip<Routes['NoteAddition']>(function NoteAddition({
  trip,
  tripLabel,
  noteId,
}) {
  const t = useText(stubsText);
  const model = useNoteAdditionViewModel({ trip, tripLabel }, noteId);
  const { form, change, keepDraft } = model;
  const draft = useWatch({ control: form.control, compute: values => ({ ...values }) });

  return (
    <FormScreen title={t('addToNote')} subtitle={draft.customerName} submission={model}>
      {draft.invoices.length > 0 && (
        <StubsField
          label={t('newStubs')}
          hint={t('replaces')}
          draftId={draft.id}
          invoices={draft.invoices}
          stubs={draft.stubs}
          awaitedStubId={draft.awaitedStubId}
          keepDraft={keepDraft}
          onChange={change}
        />
      )}
      <PhotosField
        fieldId={draft.id}
        label={t('photos')}
        photos={draft.photos}
        limit={LIMITS.photosPerNote}
        problem={form.formState.errors.photos?.message}
        problemText={stubsText}
        keepDraft={keepDraft}
        onChange={photos => change({ photos })}
      />
    </FormScreen>
  );
});
