import type { Problems } from '@haulnote/contract/core/problem';
import type { StopSummary } from '@haulnote/contract/planning/stop.schema';
import { stopText } from '@haulnote/presentation/planning/stop.locales';
import { Text } from '@mantine/core';
import { useState, type PropsWithChildren, type ReactNode } from 'react';
import { useApiForm } from '../../../shared/forms/api-form.hook';
import { useField } from '../../../shared/forms/fields.component';
import { FormDialog } from '../../../shared/forms/form-dialog.component';
import { useText } from '../../../shared/i18n/text.hook';
import { showToast } from '../../../shared/ui/toast.util';
import { stopActionsText } from '../stop-actions.locales';
import { stopsRepository } from '../stops.repository';
import { OpenTripSelect } from './open-trip-select.component';

const PLACES = { remove: 'returned', restore: 'returned', drop: 'dropped' } as const;

export type MoveKind = 'move' | keyof typeof PLACES;

interface MoveDialogProps extends PropsWithChildren {
  kind: MoveKind;
  stops: readonly Pick<StopSummary, 'id' | 'tripId' | 'customerName'>[];
  onClose(): void;
}

export const MoveDialog = ({ kind, children, onClose, ...props }: MoveDialogProps): ReactNode => {
  const t = useText(stopActionsText);
  const label = useText(stopText);
  // As they were when chosen, so that the server can tell if someone else has moved one since.
  const [stops] = useState(props.stops);
  const [first] = stops;
  const form = useApiForm({
    initial: { tripId: '' },
    text: stopActionsText,
    check: ({ tripId }): Problems => (kind === 'move' && !tripId ? { tripId: 'required' } : {}),
    send: target =>
      stopsRepository.move.send({
        body: {
          stops: stops.map(({ id, tripId }) => ({ id, tripId })),
          to: kind === 'move' ? target : PLACES[kind],
        },
      }),
    onDone: () => {
      showToast(t(`done.${kind}`));
      onClose();
    },
  });
  const trip = useField({ form, name: 'tripId' });

  return (
    <FormDialog
      title={t(`action.${kind}`)}
      submitLabel={t(`action.${kind}`)}
      tone={kind === 'drop' ? 'failed' : undefined}
      form={form}
      onClose={onClose}
    >
      <div>
        <Text fw={700}>
          {stops.length === 1 ? first?.customerName : t('stops', { count: stops.length })}
        </Text>
        <Text c="dimmed">{t(`hint.${kind}`)}</Text>
      </div>
      {kind === 'move' && (
        <OpenTripSelect
          {...trip}
          value={trip.value || null}
          label={label('trip')}
          exceptId={stops.every(({ tripId }) => tripId === first?.tripId) ? first?.tripId : null}
        />
      )}
      {children}
    </FormDialog>
  );
};
