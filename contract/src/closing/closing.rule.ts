import Big from 'big.js';
import { expectedCountsOf, isAnyReceived, isSameCount } from './bring-back.rule';
import type { BringBackLine } from './bring-back.schema';
import type { ClosingLine, Count } from './closing.schema';

/** The count that stands. Null until the line is checked in. */
export const receivedOf = ({ checkIns }: ClosingLine): string[] | null =>
  checkIns[checkIns.length - 1]?.received ?? null;

export const isAsExpected = (line: ClosingLine): boolean =>
  isSameCount(receivedOf(line), expectedCountsOf(line));

/** Goods that are at the depot must go somewhere. Those that never came back need not. */
export const awaitsDecision = (line: ClosingLine): boolean =>
  line.kind === 'goods' && !line.destination && isAnyReceived(receivedOf(line) ?? []);

export const isLineClosed = (line: ClosingLine): boolean =>
  receivedOf(line) !== null && !awaitsDecision(line);

/** Expected beside received, for each thing that is counted. Only an item has a description. */
export const countsOf = (line: BringBackLine, received = expectedCountsOf(line)): Count[] =>
  expectedCountsOf(line).map((expected, index) => ({
    description: line.invoice.items[index]?.description ?? '',
    unit: line.invoice.items[index]?.unit ?? '',
    expected,
    received: received[index] ?? '0',
  }));

export const isDifferent = ({ expected, received }: Count): boolean => !Big(expected).eq(received);
