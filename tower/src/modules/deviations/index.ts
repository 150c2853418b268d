export { kindText as deviationKindText } from './kind.locales';
export { DeviationDialog } from './components/deviation-dialog.component';
export { KindPill } from './components/kind-pill.component';
