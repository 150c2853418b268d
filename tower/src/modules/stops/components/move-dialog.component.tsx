import type { Problems } from '@haulnote/contract/core/problem';
import { stopText } from '@haulnote/presentation/planning/stop.locales';
import { Checkbox, Text } from '@mantine/core';
import { useState, type PropsWithChildren, type ReactNode } from 'react';
import { useApiForm } from '../../../shared/forms/api-form.hook';
import { useField } from '../../../shared/forms/fields.component';
import { FormDialog } from '../../../shared/forms/form-dialog.component';
import { useText } from '../../../shared/i18n/text.hook';
import { showToast } from '../../../shared/ui/toast.util';
import type { StopToMove } from '../stop-action.rule';
import { stopActionsText } from '../stop-actions.locales';
import { stopsRepository } from '../stops.repository';
import { LateNoteWarning } from './late-note-warning.component';
import { OpenTripSelect } from './open-trip-select.component';
import { ReasonField } from './reason-field.component';

const PLACES = { remove: 'returned', restore: 'returned', drop: 'dropped' } as const;

export type MoveKind = 'move' | keyof typeof PLACES;

interface MoveDialogProps extends PropsWithChildren {
  kind: MoveKind;
  /** Kept up to date, so that a late note which arrives meanwhile is shown. */
  stops: readonly StopToMove[];
  onClose(): void;
}

export const MoveDialog = ({ kind, children, onClose, ...props }: MoveDialogProps): ReactNode => {
  const t = useText(stopActionsText);
  const label = useText(stopText);
  // As they were when chosen, so that the server can tell if someone else has moved one since.
  const [stops] = useState(props.stops);
  const [first] = stops;
  const lateNoteIds = new Map(
    props.stops.flatMap(({ id, lateNoteId }) => (lateNoteId ? [[id, lateNoteId]] : [])),
  );
  // A confirmation names its notes, so it does not cover one that arrives afterwards.
  const notesToConfirm = kind === 'move' ? [...lateNoteIds.values()].join() : '';
  const form = useApiForm({
    initial: { tripId: '', reason: '', readNotes: '' },
    text: stopActionsText,
    check: ({ tripId, readNotes }): Problems => ({
      ...(kind === 'move' && !tripId && { tripId: 'required' }),
      ...(notesToConfirm && readNotes !== notesToConfirm && { readNotes: 'unconfirmed' }),
    }),
    send: ({ tripId, reason }) =>
      stopsRepository.move.send({
        body: {
          stops: stops.map(stop => ({
            id: stop.id,
            tripId: stop.tripId,
            lateNoteId: lateNoteIds.get(stop.id),
          })),
          to: kind === 'move' ? { tripId } : PLACES[kind],
          reason,
        },
      }),
    onDone: () => {
      showToast(t(`done.${kind}`));
      onClose();
    },
  });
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
          label={t('planAnyway', { count: lateNoteIds.size })}
          checked={readNotes.value === notesToConfirm}
          onChange={({ target }) => readNotes.onChange(target.checked ? notesToConfirm : '')}
        />
      )}
      {kind === 'move' && (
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
