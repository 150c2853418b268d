export { DRIVER_ACCESS } from './driver-access.query';
export { endSessions } from './end-sessions.service';
export { countTry, limitGuesses, rememberDevice } from './password-tries.service';
export { loadDriver } from './profile.query';
export { openDriverSession } from './session.service';
export { syncReportOf } from './sync-report.query';
export { voidInvitation, voidSentInvitation } from './void-invitation.service';
