import type { ReturnReason } from '@haulnote/contract/deliveries/delivery.schema';
import { stopText } from '@haulnote/presentation/planning/stop.locales';
import { stageOfSummary } from '@haulnote/contract/planning/stop.rule';
import type { StopSummary, Whereabouts } from '@haulnote/contract/planning/stop.schema';
import { Anchor, type AnchorProps } from '@mantine/core';
import type { ReactNode } from 'react';
import { Link } from 'react-router';
import { useText } from '../../../shared/i18n/text.hook';
import { Pill, StatusPill } from '../../../shared/ui/pill.component';
import { stopActionsText } from '../stop-actions.locales';
import { pathOfStop } from '../stop-action.rule';

export const ReturnPill = ({ reason }: { reason: ReturnReason }): ReactNode => (
  <Pill tone={reason === 'dropped' ? 'neutral' : 'unsent'}>
    {useText(stopText)(`returned.${reason}`)}
  </Pill>
);

/** A late note comes first, since such a stop may need no planning at all. */
export const StopPill = ({ stop }: { stop: StopSummary }): ReactNode =>
  stop.returnReason && !stop.lateOutcome ? (
    <ReturnPill reason={stop.returnReason} />
  ) : (
    <StatusPill status={stageOfSummary(stop)} />
  );

/** Leads to where a stop that left a trip is now. */
export const WhereaboutsLink = ({
  stop,
  ...look
}: { stop: Whereabouts } & AnchorProps): ReactNode => {
  const t = useText(stopActionsText);
  const label = useText(stopText);
  return (
    <Anchor {...look} component={Link} to={pathOfStop(stop)}>
      {stop.returnReason
        ? label(`returned.${stop.returnReason}`)
        : t('nowOn', { code: stop.tripCode })}
    </Anchor>
  );
};
