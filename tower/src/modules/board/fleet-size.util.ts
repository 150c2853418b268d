import { lastReplyOf } from '../../core/repository';
import { boardRepository } from './board.repository';

/** Read when it is needed, so that a change to it redraws nothing. */
export const fleetSize = (): number =>
  lastReplyOf(boardRepository.figures, {})?.tripsInProgress ?? 0;
