import { lastingProblems } from '@haulnote/contract/problems/problem-report.rule';
import type { ProblemReport } from '@haulnote/contract/problems/problem-report.schema';
import type { Trip } from '@haulnote/contract/trips/trip.schema';
import { problemTypeText } from '@haulnote/presentation/problems/problem-type.locales';
import type { ReactNode } from 'react';
import { useText } from '../../../shared/i18n/text.hook';
import type { Tone } from '../../../shared/theme';
import { Banner } from '../../../shared/ui/banner.component';
import type { IconName } from '../../../shared/ui/icon.component';
import type { SyncState } from '../../../store/outbox/outbox.interface';
import { selectSyncState } from '../../../store/outbox/outbox.selector';
import { useAppSelector } from '../../../store/store.hook';
import { useProblemReport } from '../hooks/problem-report.hook';
import { problemsText } from '../problems.locales';

const LOOKS: Record<SyncState, { tone: Tone; icon: IconName }> = {
  local: { tone: 'unsent', icon: 'cloud-offline-outline' },
  uploading: { tone: 'unsent', icon: 'cloud-upload-outline' },
  synced: { tone: 'action', icon: 'checkmark-done-outline' },
  failed: { tone: 'failed', icon: 'alert-circle-outline' },
};

const ProblemBanner = ({ trip, report }: { trip: Trip; report: ProblemReport }): ReactNode => {
  const t = useText(problemsText);
  const typeName = useText(problemTypeText);
  const { id, type } = report;
  const state = useAppSelector(root => selectSyncState(root, id));
  const { save } = useProblemReport(trip);
  return (
    <Banner
      {...LOOKS[state]}
      text={t(`state.${state}`, { problem: typeName(`title.${type}`) })}
      action={{ label: t('over'), onPress: () => save({ type, isOver: true }) }}
    />
  );
};

/** Each problem that is not over, and whether the Tower has it. */
export const ProblemBanners = ({ trip }: { trip: Trip }): ReactNode =>
  lastingProblems(trip.problemReports).map(report => (
    <ProblemBanner key={report.id} trip={trip} report={report} />
  ));
