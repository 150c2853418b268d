export { kindText as deviationKindText } from './kind.locales';
