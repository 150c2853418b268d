import { expectedCountsOf } from '@haulnote/contract/closing/bring-back.rule';
import { receivedOf } from '@haulnote/contract/closing/closing.rule';
import type { Closing, ClosingLine, Destination } from '@haulnote/contract/closing/closing.schema';
import { isOpen } from '@haulnote/contract/planning/company-trip.rule';
import type { Trip } from '@haulnote/contract/trips/trip.schema';
import type { UseQueryResult } from '@tanstack/react-query';
import { useState } from 'react';
import { useParams } from 'react-router';
import { useLiveQuery } from '../../../../shared/hooks/live-query.hook';
import { useRequest } from '../../../../shared/hooks/request.hook';
import { tripsRepository } from '../../../trips';
import { statesOf, type ClosingState } from '../../closing-state.rule';
import { closingText } from '../../closing.locales';
import { closingRepository } from '../../closing.repository';

export interface ClosingActions {
  /** The trip has not ended, or a change is on its way. */
  isDisabled: boolean;
  receiveInFull(lines: ClosingLine[]): void;
  markMissing(stub: ClosingLine): void;
  count(line: ClosingLine | null): void;
  decide(lines: ClosingLine[], to: Destination | null): void;
}

interface ClosingViewModel {
  id: string;
  trip: UseQueryResult<Trip>;
  closing: UseQueryResult<Closing>;
  states: ClosingState[];
  uncounted: ClosingLine[];
  /** As it stood when its dialog opened. */
  counting: ClosingLine | null;
  actions: ClosingActions;
}

export const useClosingViewModel = (): ClosingViewModel => {
  const { id = '' } = useParams();
  const params = { id };
  const trip = useLiveQuery(tripsRepository.one, { params });
  const closing = useLiveQuery(closingRepository.one, { params });
  const checkIn = useRequest(closingRepository.checkIn, { text: closingText });
  const decision = useRequest(closingRepository.decide, { text: closingText });
  const [counting, count] = useState<ClosingLine | null>(null);

  const receive = (chosen: ClosingLine[], countsOf: (line: ClosingLine) => string[]): void => {
    const counted = chosen.map(line => ({
      key: line.key,
      from: receivedOf(line),
      to: countsOf(line),
    }));
    checkIn.mutate({ params, body: { lines: counted } });
  };

  return {
    id,
    trip,
    closing,
    states: statesOf(trip.data, closing.data),
    uncounted: closing.data?.lines.filter(line => !receivedOf(line)) ?? [],
    counting,
    actions: {
      isDisabled: !trip.data || isOpen(trip.data) || checkIn.isPending || decision.isPending,
      receiveInFull: chosen => receive(chosen, expectedCountsOf),
      markMissing: stub => receive([stub], () => ['0']),
      count,
      decide: (chosen, to) => {
        const seen = chosen.map(({ key, destination }) => ({ key, from: destination }));
        decision.mutate({ params, body: { lines: seen, to } });
      },
    },
  };
};
