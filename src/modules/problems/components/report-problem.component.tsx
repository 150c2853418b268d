import { lastingProblems } from '@haulnote/contract/problems/problem-report.rule';
import { PROBLEM_TYPES, type ProblemType } from '@haulnote/contract/problems/problem-report.schema';
import type { Trip } from '@haulnote/contract/trips/trip.schema';
import { problemTypeText } from '@haulnote/presentation/problems/problem-type.locales';
import { useState, type ReactNode } from 'react';
import { useText } from '../../../shared/i18n/text.hook';
import type { Tone } from '../../../shared/theme';
import { Button } from '../../../shared/ui/button.component';
import { IconButton } from '../../../shared/ui/icon-button.component';
import type { IconName } from '../../../shared/ui/icon.component';
import { Sheet } from '../../../shared/ui/sheet.component';
import { Text } from '../../../shared/ui/text.component';
import { useProblemReport } from '../hooks/problem-report.hook';
import { problemsText } from '../problems.locales';

const LOOKS: Record<ProblemType, { icon: IconName; tone: Tone }> = {
  breakdown: { icon: 'construct-outline', tone: 'failed' },
  accident: { icon: 'medkit-outline', tone: 'failed' },
  theft: { icon: 'shield-outline', tone: 'failed' },
  inspection: { icon: 'clipboard-outline', tone: 'action' },
  closed_road: { icon: 'remove-circle-outline', tone: 'action' },
};

const ProblemSheet = ({ trip, onClose }: { trip: Trip; onClose(): void }): ReactNode => {
  const t = useText(problemsText);
  const typeName = useText(problemTypeText);
  const { saving, save } = useProblemReport(trip);
  const reported = lastingProblems(trip.problemReports).map(({ type }) => type);
  return (
    <Sheet title={t('report')} onClose={onClose}>
      <Text variant="meta">{t('reportHint')}</Text>
      {PROBLEM_TYPES.map(type => (
        <Button
          key={type}
          variant="outline"
          label={typeName(`title.${type}`)}
          {...LOOKS[type]}
          busy={saving?.type === type}
          disabled={reported.includes(type) || (saving !== null && saving.type !== type)}
          onPress={() => save({ type, isOver: false }).then(onClose)}
        />
      ))}
    </Sheet>
  );
};

/** An icon for the trip's app bar. */
export const ReportProblem = ({ trip }: { trip: Trip }): ReactNode => {
  const t = useText(problemsText);
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <IconButton icon="warning-outline" label={t('report')} onPress={() => setIsOpen(true)} />
      {isOpen && <ProblemSheet trip={trip} onClose={() => setIsOpen(false)} />}
    </>
  );
};
