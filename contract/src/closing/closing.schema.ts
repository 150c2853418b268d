import * as v from 'valibot';
import { LIMITS } from '../core/limits';
import { NullableString, orNull, Quantity, text } from '../core/value.schema';
import { BringBackLine } from './bring-back.schema';

export const DESTINATIONS = ['out_again', 'to_shipper'] as const;
export type Destination = (typeof DESTINATIONS)[number];

const DestinationOrNone = v.nullable(v.picklist(DESTINATIONS));

const authorEntries = { authorName: v.string(), at: v.string() };

/** A line that the driver was to bring back, with what the office has made of it. */
export const ClosingLine = v.object({
  ...BringBackLine.entries,
  /** Oldest first. The last one stands, and its quantities are in the order of `expectedCountsOf`. */
  checkIns: v.array(
    v.object({ received: v.array(v.string()), comment: NullableString, ...authorEntries }),
  ),
  /** Oldest first. */
  decisions: v.array(v.object({ destination: DestinationOrNone, ...authorEntries })),
  /** It is `out_again` while a later stop carries the invoice, also one that came from a file. */
  destination: DestinationOrNone,
  nextStop: v.nullable(
    v.object({
      id: v.string(),
      tripCode: NullableString,
      /** The goods have left on another truck, so nothing here moves them any more. */
      hasLeft: v.boolean(),
    }),
  ),
});
export type ClosingLine = v.InferOutput<typeof ClosingLine>;

export const Count = v.object({
  description: v.string(),
  unit: v.string(),
  expected: v.string(),
  received: v.string(),
});
export type Count = v.InferOutput<typeof Count>;

const Quantities = v.pipe(v.array(Quantity), v.nonEmpty());

const eachOnce = <Line extends { key: string }>(line: v.GenericSchema<Line>) =>
  v.pipe(
    v.array(line),
    v.check(lines => new Set(lines.map(({ key }) => key)).size === lines.length),
  );

/** `from` is what the operator saw, so that nobody overwrites a colleague's count unawares. */
export const NewCheckIns = v.object({
  lines: eachOnce(v.object({ key: text(), from: v.nullable(Quantities), to: Quantities })),
  comment: orNull(text(LIMITS.freeText)),
});
export type NewCheckIns = v.InferOutput<typeof NewCheckIns>;

export const NewDecision = v.object({
  lines: eachOnce(v.object({ key: text(), from: DestinationOrNone })),
  to: DestinationOrNone,
});
export type NewDecision = v.InferOutput<typeof NewDecision>;

export const Closing = v.object({
  lines: v.array(ClosingLine),
  /** The trip ended under release 1.0.0, so what seems left to do was done outside Haulnote. */
  isClosedOnPaper: v.boolean(),
});
export type Closing = v.InferOutput<typeof Closing>;
