export interface TextMessage {
  /** The same on every try, so that a gateway can drop a repeat. */
  id: string;
  /** In E.164. */
  phone: string;
  text: string;
}

/** Resolves once the gateway has taken the message, and rejects with a `SendFailure`. */
export type Sender = (message: TextMessage) => Promise<void>;

export const SEND_DEADLINE_MS = 10_000;

/** `refused` is for good, `postponed` is for now, and after `unknown` the receiver may have the message. */
export type FailureOutcome = 'refused' | 'postponed' | 'unknown';

/** Names only a code: a gateway's own words may quote the number or the link, and this is logged. */
export class SendFailure extends Error {
  constructor(
    code: string | number,
    readonly outcome: FailureOutcome,
  ) {
    super(`The message gateway failed with ${code}.`);
  }
}

/** A later try carries a new link, so it is made only when the gateway surely has no earlier one. */
export const isWorthRetrying = (error: unknown): boolean =>
  !(error instanceof SendFailure) || error.outcome === 'postponed';
