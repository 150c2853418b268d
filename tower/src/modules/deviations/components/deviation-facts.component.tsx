import { isLocated, NOWHERE } from '@haulnote/contract/core/place.util';
import { isErased } from '@haulnote/contract/privacy/erased.rule';
import type { DeviationDetail } from '@haulnote/contract/deviations/deviation.schema';
import { drivingText } from '@haulnote/presentation/journey/driving.locales';
import { Anchor, Group, Text } from '@mantine/core';
import type { ReactNode } from 'react';
import { IoCheckmarkCircleOutline } from 'react-icons/io5';
import { Link } from 'react-router';
import { useFormat, useText } from '../../../shared/i18n/text.hook';
import { palette } from '../../../shared/theme';
import { Banner } from '../../../shared/ui/banner.component';
import { Fact } from '../../../shared/ui/fact.component';
import { Pill } from '../../../shared/ui/pill.component';
import { TypedText } from '../../../shared/ui/text.component';
import { deviationsText } from '../deviations.locales';
import { useWording } from '../hooks/wording.hook';
import { Evidence } from './evidence.component';

interface DeviationFactsProps {
  deviation: DeviationDetail;
  /** A link may lead to the very page that lies beneath. */
  onLeave(): void;
}

export const DeviationFacts = ({ deviation, onLeave }: DeviationFactsProps): ReactNode => {
  const t = useText(deviationsText);
  const driving = useText(drivingText);
  const format = useFormat();
  const { explanation, details } = useWording(deviation);
  const { tripId, delivery, context, closedAt, closedByName: name } = deviation;
  const place = { ...NOWHERE, ...context };
  const noPlace = isErased(deviation.driverName) ? deviation.driverName : t('noPlace');
  const link = (to: string, words: string, title?: string): ReactNode => (
    <Anchor component={Link} to={to} title={title} onClick={onLeave}>
      {words}
    </Anchor>
  );

  return (
    <>
      <Text>{explanation}</Text>
      {details.length > 0 && (
        <Group gap={6}>
          {details.map(detail => (
            <Pill key={detail} tone="neutral">
              {detail}
            </Pill>
          ))}
        </Group>
      )}
      <Group gap="xl" align="flex-start" p="sm" bg={palette.page} bdrs="md" style={{ rowGap: 8 }}>
        <Fact label={t('trip')}>
          {link(`/trips/${tripId}${context.counts ? '/closing' : ''}`, deviation.tripCode)}
        </Fact>
        <Fact label={t('driver')}>
          {link(`/chat/${deviation.driverId}`, deviation.driverName, t('message'))}
        </Fact>
        {delivery && (
          <Fact label={t('stop')}>
            {delivery.tripId === tripId
              ? link(`/trips/${tripId}?stop=${delivery.id}`, delivery.customer.name)
              : delivery.customer.name}
          </Fact>
        )}
        {deviation.subject === 'problem_report' && (
          <Fact label={t('coordinates')}>
            {isLocated(place) ? `${place.lat.toFixed(5)}, ${place.lng.toFixed(5)}` : noPlace}
          </Fact>
        )}
        {deviation.kind === 'no_final_reading' && deviation.startOdometer !== null && (
          <Fact label={t('startingReading')}>{format.number(deviation.startOdometer)} km</Fact>
        )}
        {context.odometer !== undefined && (
          <Fact label={t(deviation.kind === 'no_final_reading' ? 'driversReading' : 'odometer')}>
            {format.number(context.odometer)} km
          </Fact>
        )}
        <Fact label={t(deviation.kind === 'silence' ? 'silentSince' : 'happened')}>
          {format.dateTime(deviation.occurredAt)}
        </Fact>
        {context.endedAt && (
          <Fact label={t('silentUntil')}>{format.dateTime(context.endedAt)}</Fact>
        )}
        <Fact label={t('flagged')}>{format.dateTime(deviation.raisedAt)}</Fact>
      </Group>
      <TypedText>{context.comment}</TypedText>
      <Evidence deviation={deviation} />
      {closedAt && (
        <Banner tone="done" icon={IoCheckmarkCircleOutline}>
          <div>
            {t(name ? 'closedBy' : 'closedByItself', {
              name: name ?? '',
              when: format.dateTime(closedAt),
            })}
          </div>
          {context.disproved && driving('disproved')}
          <TypedText>{deviation.closingComment}</TypedText>
        </Banner>
      )}
    </>
  );
};
