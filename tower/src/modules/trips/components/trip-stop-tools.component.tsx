import type { Delivery } from '@haulnote/contract/deliveries/delivery.schema';
import { totalOf } from '@haulnote/contract/loading/load.rule';
import { isOpen } from '@haulnote/contract/planning/company-trip.rule';
import type { Trip } from '@haulnote/contract/trips/trip.schema';
import { writtenWeight } from '@haulnote/presentation/loading/load-wording.util';
import { termText } from '@haulnote/presentation/text/term.locales';
import { Button } from '@mantine/core';
import type { ReactNode } from 'react';
import { useFormat, useText } from '../../../shared/i18n/text.hook';
import { Slot } from '../../../shared/slot.component';
import { FilterSelect } from '../../../shared/ui/filter-select.component';
import { SelectionBar, stopActionsText, StopFinder, useListKeys, type MoveKind } from '../../stops';
import type { TripStopList } from '../hooks/trip-stops.hook';
import { STAGES, useTripView } from '../hooks/trip-view.hook';
import { tripStopsText } from '../trip-stops.locales';
import { tripsText } from '../trips.locales';

interface ToolsProps {
  trip: Trip;
  list: TripStopList;
}

export const FilterTools = ({ trip, list }: ToolsProps): ReactNode => {
  const t = useText(tripStopsText);
  const tripWords = useText(tripsText);
  const term = useText(termText);
  const { stage, show } = useTripView();
  const stages = STAGES.filter(each => each === stage || list.countOf(each) > 0);
  return (
    <>
      {(list.allRows.length > 1 || list.typed) && (
        <StopFinder typed={list.typed} onChange={list.find} />
      )}
      {(stages.length > 1 || stage) && (
        <FilterSelect
          size="xs"
          w={170}
          label={tripWords('status')}
          placeholder={t('anyStatus')}
          values={stages}
          nameOf={each => `${term(`status.${each}`)} · ${list.countOf(each)}`}
          value={stage}
          onChange={chosen => show({ stage: chosen })}
        />
      )}
      <Slot name="tripStopTools" trip={trip} />
    </>
  );
};

export const SelectionTools = ({
  trip,
  list: { selected, selection },
  onMove,
  onCleared,
}: ToolsProps & {
  onMove(kind: MoveKind, stops: Delivery[]): void;
  onCleared(): void;
}): ReactNode => {
  const t = useText(stopActionsText);
  const format = useFormat();
  const kinds: MoveKind[] = isOpen(trip) ? ['move', 'remove', 'drop'] : ['move', 'drop'];
  useListKeys({ M: () => onMove('move', selected) });
  return (
    <SelectionBar
      selection={selection}
      weight={writtenWeight(totalOf(selected, 'weightKg'), format)}
      onCleared={onCleared}
    >
      {kinds.map(kind => (
        <Button
          key={kind}
          size="xs"
          variant="default"
          c={kind === 'drop' ? 'failed.8' : undefined}
          aria-keyshortcuts={kind === 'move' ? 'M' : undefined}
          onClick={() => onMove(kind, selected)}
        >
          {t(`action.${kind}`)}
        </Button>
      ))}
    </SelectionBar>
  );
};
