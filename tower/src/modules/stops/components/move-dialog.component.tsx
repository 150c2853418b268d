import type { TripDetails } from '@haulnote/contract/planning/company-trip.schema';
import { stopText } from '@haulnote/presentation/planning/stop.locales';
import { Checkbox, SegmentedControl, Text } from '@mantine/core';
import { useState, type PropsWithChildren, type ReactNode } from 'react';
import type { ApiForm } from '../../../shared/forms/api-form.hook';
import { useField } from '../../../shared/forms/fields.component';
import { FormDialog } from '../../../shared/forms/form-dialog.component';
import { useText } from '../../../shared/i18n/text.hook';
import { Slot } from '../../../shared/slot.component';
import { showToast } from '../../../shared/ui/toast.util';
import { DESTINATIONS, useMoveForm, type MoveKind } from '../hooks/move-form.hook';
import { moveText } from '../move.locales';
import type { StopToMove } from '../stop-action.rule';
import { LateNoteWarning } from './late-note-warning.component';
import { OpenTripSelect } from './open-trip-select.component';
import { ReasonField } from './reason-field.component';

interface MoveDialogProps extends PropsWithChildren {
  kind: MoveKind;
  /** Kept up to date, so that a late note which arrives meanwhile is shown. */
  stops: readonly StopToMove[];
  onClose(): void;
}

export const MoveDialog = ({ kind, children, onClose, ...props }: MoveDialogProps): ReactNode => {
  const t = useText(moveText);
  const label = useText(stopText);
  // As they were when chosen, so that the server can tell if someone else has moved one since.
  const [stops] = useState(props.stops);
  const [first] = stops;
  const lateNoteIds = new Map(
    props.stops.flatMap(({ id, lateNoteId }) => (lateNoteId ? [[id, lateNoteId]] : [])),
  );
  // A confirmation names its notes, so it does not cover one that arrives afterwards.
  const notesToConfirm = kind === 'move' ? [...lateNoteIds.values()].join() : '';
  const form = useMoveForm({
    kind,
    notesToConfirm,
    stops: stops.map(({ id, tripId }) => ({ id, tripId, lateNoteId: lateNoteIds.get(id) })),
    onDone: () => {
      showToast(t(`done.${kind}`));
      onClose();
    },
  });
  const destination = useField({ form, name: 'destination' });
  const trip = useField({ form, name: 'tripId' });
  const readNotes = useField({ form, name: 'readNotes' });

  return (
    <FormDialog
      title={t(`action.${kind}`)}
      submitLabel={t(`action.${kind}`)}
      tone={kind === 'drop' ? 'failed' : undefined}
      size={lateNoteIds.size > 0 ? 760 : undefined}
      form={form}
      onClose={onClose}
    >
      <div>
        <Text fw={700}>
          {stops.length === 1 ? first?.customerName : t('stops', { count: stops.length })}
        </Text>
        <Text c="dimmed">{t(`hint.${kind}`)}</Text>
      </div>
      {[...lateNoteIds.keys()].map(id => (
        <LateNoteWarning key={id} id={id} onLeave={onClose} />
      ))}
      {notesToConfirm && (
        <Checkbox
          {...readNotes}
          value={notesToConfirm}
          label={t('planAnyway', { count: lateNoteIds.size })}
          checked={readNotes.value === notesToConfirm}
          onChange={({ target }) => readNotes.onChange(target.checked ? notesToConfirm : '')}
        />
      )}
      {kind === 'move' && (
        <SegmentedControl
          aria-label={t('destination')}
          data={DESTINATIONS.map(value => ({ value, label: t(`destination.${value}`) }))}
          value={destination.value ?? undefined}
          onChange={destination.onChange}
        />
      )}
      {destination.value === 'new' && (
        <Slot name="tripFields" form={form as unknown as ApiForm<TripDetails>} status="available" />
      )}
      {kind === 'move' && destination.value === 'open' && (
        <OpenTripSelect
          {...trip}
          value={trip.value || null}
          label={label('trip')}
          exceptId={stops.every(({ tripId }) => tripId === first?.tripId) ? first?.tripId : null}
        />
      )}
      {(kind === 'move' || stops.some(({ tripId }) => tripId)) && <ReasonField form={form} />}
      {children}
    </FormDialog>
  );
};
