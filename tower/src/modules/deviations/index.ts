export { kindText as deviationKindText } from './kind.locales';
export { DeviationDialog } from './components/lazy-deviation-dialog.component';
export { KindPill } from './components/kind-pill.component';
