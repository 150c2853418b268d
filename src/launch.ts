import { finishSendingFeature } from './modules/background/finish-sending.feature';
import { keepAliveFeature } from './modules/background/keep-alive.feature';
import { chatFeature } from './modules/chat/chat.feature';
import { breakWarningFeature } from './modules/journey/break-warning.feature';
import { locationFeature } from './modules/locations/location.feature';
import { streetsFeature } from './modules/map/streets.feature';
import { erasureFeature } from './modules/privacy/erasure.feature';
import { noticesFeature } from './modules/trips/notices/notices.feature';
import { createSession, type Session, type SessionParts } from './session/session.service';
import type { Feature } from './session/workspace';

const FEATURES: readonly Feature[] = [
  locationFeature,
  chatFeature,
  erasureFeature,
  breakWarningFeature,
  noticesFeature,
  streetsFeature,
  keepAliveFeature,
  finishSendingFeature,
];

/** Starts everything that runs with or without a screen. */
export const launchSession = (
  device: SessionParts['device'],
  parts?: Pick<SessionParts, 'clock' | 'transport'>,
): Session => {
  const session = createSession({ device, features: FEATURES, ...parts });
  session.launch();
  return session;
};
