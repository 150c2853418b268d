export { endSessions } from './end-sessions.service';
export { syncReportOf } from './sync-report.query';
