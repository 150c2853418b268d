import { figuresUnder, type Figure } from '@haulnote/contract/timesheets/timesheet.rule';
import { useAppSelector } from '../../../store/store.hook';
import { selectProfile } from '../../catalog';

export const useFigures = (): readonly Figure[] =>
  useAppSelector(state => figuresUnder(selectProfile(state)?.company.drivingRules ?? 'none'));
