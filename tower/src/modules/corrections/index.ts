export { useTripCorrections } from './hooks/trip-corrections.hook';
