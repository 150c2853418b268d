import { createSession, type Session, type SessionParts } from './session/session.service';
import type { Feature } from './session/workspace';

const FEATURES: readonly Feature[] = [];

/** Starts everything that runs with or without a screen. */
export const launchSession = (
  device: SessionParts['device'],
  parts?: Pick<SessionParts, 'clock' | 'transport'>,
): Session => {
  const session = createSession({ device, features: FEATURES, ...parts });
  session.launch();
  return session;
};
