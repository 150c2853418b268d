import type { ExpectedStop } from '@haulnote/contract/arrivals/situation.schema';
import type { BoardTrip } from '@haulnote/contract/board/board.schema';
import { arrivalText } from '@haulnote/presentation/arrivals/arrival.locales';
import { describeRange } from '@haulnote/presentation/arrivals/time-range.util';
import { Text } from '@mantine/core';
import type { ReactNode } from 'react';
import { minutesSince, useNow } from '../../../shared/hooks/now.hook';
import { useFormat, useText } from '../../../shared/i18n/text.hook';
import { tones } from '../../../shared/theme';
import { TwoLines } from '../../../shared/ui/text.component';
import { boardText } from '../board.locales';

const Expectation = ({
  eta,
  noEtaReason,
  lateMinutes,
  isRough,
}: ExpectedStop & { isRough: boolean }): ReactNode => {
  const t = useText(boardText);
  const arrival = useText(arrivalText);
  const format = useFormat();
  const now = useNow();
  if (!eta) return noEtaReason && arrival(`noEta.${noEtaReason}`);
  return (
    <>
      {arrival(isRough ? 'roughly' : 'about', { range: describeRange(eta, format, now) })}
      {lateMinutes > 0 && (
        <Text span inherit fw={700} c={tones.occurrence.ink}>
          {` · ${t('late')}`}
        </Text>
      )}
    </>
  );
};

/** The stop at which the driver is and for how long, or else the next one and when. */
export const TripWhereabouts = ({ trip }: { trip: BoardTrip }): ReactNode => {
  const { atStop, nextStop, isEstimateRough } = trip;
  const t = useText(boardText);
  const arrival = useText(arrivalText);
  const format = useFormat();
  const now = useNow();
  if (atStop) {
    const duration = format.duration(Math.max(0, minutesSince(atStop.since, now)));
    return (
      <TwoLines fw={600} detail={arrival(`source.${atStop.source}`)}>
        {t('atStop', { name: atStop.customerName, duration })}
      </TwoLines>
    );
  }
  if (!nextStop) return <Text c="dimmed">{t('noStopsLeft')}</Text>;
  return (
    <TwoLines detail={<Expectation {...nextStop} isRough={isEstimateRough} />}>
      {t('toStop', { name: nextStop.customerName })}
    </TwoLines>
  );
};
