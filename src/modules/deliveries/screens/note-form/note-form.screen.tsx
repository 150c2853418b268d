import type { Delivery } from '@haulnote/contract/deliveries/delivery.schema';
import type { ReactNode } from 'react';
import type { Routes } from '../../../../navigation/routes';
import { FormScreen } from '../../../../shared/forms/form-screen.component';
import { NoLocation } from '../../../../shared/forms/no-location.component';
import { commonText } from '../../../../shared/i18n/common.locales';
import { useText } from '../../../../shared/i18n/text.hook';
import { Banner } from '../../../../shared/ui/banner.component';
import { useAppSelector } from '../../../../store/store.hook';
import { selectIsWithdrawn } from '../../../catalog';
import { withOptionalTrip, stopChangeText } from '../../../trips';
import { SaveQuestionSheet } from '../../components/save-question-sheet.component';
import { StopChangeSheet } from '../../components/stop-change-sheet.component';
import { StopGone } from '../../components/stop-gone.component';
import { deliveriesText } from '../../deliveries.locales';
import { useNoteOpening, type NoteOpening } from '../../hooks/note-opening.hook';
import { noteFormText } from '../../note-form.locales';
import { NoteFields } from './note-fields.component';
import { useNoteFormViewModel } from './note-form.view-model';

const NoteForm = ({
  opening,
  openStop,
}: {
  opening: NoteOpening;
  openStop: Delivery | undefined;
}): ReactNode => {
  const t = useText(deliveriesText);
  const ofForm = useText(noteFormText);
  const ofChange = useText(stopChangeText);
  const common = useText(commonText);
  const model = useNoteFormViewModel(opening, openStop);
  const { stopChange, question } = model;
  const draft = model.form.getValues();
  const customerName = model.revision.customer.name;
  const changeNotice = stopChange.isUndecided ? ofChange('pending') : undefined;

  return (
    <FormScreen
      title={t('noteTitle')}
      subtitle={customerName}
      submission={model}
      notice={model.isStranded ? ofForm('stranded') : changeNotice}
      scrollEnabled={!model.signing.isDrawing}
    >
      {draft.isRevisionLost && <Banner tone="neutral" text={ofForm('revisionLost')} />}
      {stopChange.change && !stopChange.isUndecided && (
        <Banner
          tone="neutral"
          text={ofChange('kept')}
          action={{ label: common('review'), onPress: stopChange.show }}
        />
      )}
      <NoteFields model={model} />
      <NoLocation text={t('noLocation')} />
      {stopChange.change && stopChange.isShown && (
        <StopChangeSheet
          change={stopChange.change}
          draft={draft}
          onKeep={stopChange.keep}
          onTake={stopChange.take}
          onClose={stopChange.putOff}
        />
      )}
      {question && (
        <SaveQuestionSheet
          question={question}
          customerName={customerName}
          onSave={() => model.answer('save')}
          onSaveAsRefused={() => model.answer('saveAsRefused')}
          onCancel={model.cancelSave}
        />
      )}
    </FormScreen>
  );
};

export const NoteFormScreen = withOptionalTrip<Routes['NoteForm']>(function NoteFormOfStop({
  trip,
  tripLabel,
  ...params
}) {
  const isWithdrawn = useAppSelector(state => selectIsWithdrawn(state, tripLabel.id));
  const stop = trip?.deliveries.find(({ id }) => id === params.deliveryId);
  const opening = useNoteOpening(tripLabel, stop, params);
  if (!opening) return <StopGone tripCode={tripLabel.code} />;
  const isRunning = trip?.status === 'in_progress' && !isWithdrawn;
  const isOpen = isRunning && stop?.status === 'pending' && !opening.corrected;
  return <NoteForm opening={opening} openStop={isOpen ? stop : undefined} />;
});
