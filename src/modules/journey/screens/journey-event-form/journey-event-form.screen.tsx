import { JOURNEY_TYPES } from '@haulnote/contract/journey/journey.schema';
import { termText } from '@haulnote/presentation/text/term.locales';
import type { Routes } from '../../../../navigation/routes';
import { ChoiceField } from '../../../../shared/forms/choice-field.component';
import { DateField } from '../../../../shared/forms/date-field.component';
import { FormScreen } from '../../../../shared/forms/form-screen.component';
import { NoLocation } from '../../../../shared/forms/no-location.component';
import { TextField } from '../../../../shared/forms/text-field.component';
import { useNow } from '../../../../shared/hooks/now.hook';
import { usePermission } from '../../../../shared/hooks/permission.hook';
import { useText } from '../../../../shared/i18n/text.hook';
import { withOptionalTrip } from '../../../trips';
import { JOURNEY_ICONS } from '../../components/timeline-event.component';
import { journeyText } from '../../journey.locales';
import { useJourneyEventFormViewModel } from './journey-event-form.view-model';

export const JourneyEventFormScreen = withOptionalTrip<Routes['JourneyEventForm']>(
  function JourneyEventForm({ trip, tripLabel, recordId }) {
    const t = useText(journeyText);
    const term = useText(termText);
    const now = useNow();
    const location = usePermission('location');
    const model = useJourneyEventFormViewModel({ trip, tripLabel }, recordId);
    const { control } = model.form;

    return (
      <FormScreen
        title={t(recordId ? 'correct' : 'add')}
        subtitle={tripLabel.code}
        submission={model}
      >
        <ChoiceField
          control={control}
          name="type"
          label={t('type')}
          problemText={journeyText}
          choices={JOURNEY_TYPES.map(value => ({
            value,
            icon: JOURNEY_ICONS[value],
            label: term(`journey.${value}`),
          }))}
        />
        <DateField
          control={control}
          name="at"
          mode="datetime"
          min={new Date(model.tripStart)}
          max={new Date(now)}
          label={t('time')}
          emptyLabel={t('now')}
          hint={location.state === 'granted' ? t('withLocation') : undefined}
        />
        <TextField control={control} name="note" label={t('note')} multiline />
        <NoLocation text={t('noLocation')} />
      </FormScreen>
    );
  },
);
