export { EntryOrigin } from './components/entry-origin.component';
export { pathOfDay } from './timesheet-path.util';
