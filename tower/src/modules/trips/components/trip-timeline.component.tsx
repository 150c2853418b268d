import type { CompanyTrip } from '@haulnote/contract/planning/company-trip.schema';
import { timelineOf, type TimelineEntry } from '@haulnote/contract/planning/timeline.rule';
import { termText } from '@haulnote/presentation/text/term.locales';
import { Anchor, Box, Card, Group, Stack, Text } from '@mantine/core';
import { useMemo, type ReactNode } from 'react';
import { IoNavigateOutline, IoTimeOutline } from 'react-icons/io5';
import { Link } from 'react-router';
import { useLiveQuery } from '../../../shared/hooks/live-query.hook';
import { useFormat, useText } from '../../../shared/i18n/text.hook';
import { palette } from '../../../shared/theme';
import { EmptyState, IconDisc } from '../../../shared/ui/empty-state.component';
import { Pill } from '../../../shared/ui/pill.component';
import { TypedText } from '../../../shared/ui/text.component';
import { useMomentView } from '../hooks/moment-view.hook';
import { useTripView } from '../hooks/trip-view.hook';
import { tripsText } from '../trips.locales';
import { tripsRepository } from '../trips.repository';
import { PagedList } from './paged-list.component';

const Entry = ({ entry, next }: { entry: TimelineEntry; next?: TimelineEntry }): ReactNode => {
  const t = useText(tripsText);
  const term = useText(termText);
  const format = useFormat();
  const { icon, tone, title, to, badge, flag, note, body } = useMomentView(entry);
  const heading = title.filter(Boolean).join(' · ');
  return (
    <Group component="li" wrap="nowrap" align="stretch" gap="sm">
      <Stack align="center" gap={0}>
        <IconDisc icon={icon} tone={tone} size={32} />
        {next && <Box flex={1} w={2} bg={palette.border} />}
      </Stack>
      <Stack flex={1} gap={6} pb={next ? 'sm' : 0}>
        <Group gap="xs" mih={32}>
          {to ? (
            <Anchor component={Link} to={to} fw={700}>
              {heading}
            </Anchor>
          ) : (
            <Text fw={700}>{heading}</Text>
          )}
          {badge}
          {flag && <Pill tone="occurrence">{term(`flag.${flag}`)}</Pill>}
          <Text component="time" dateTime={entry.at} c="dimmed" ml="auto">
            {format.dateTime(entry.at)}
          </Text>
        </Group>
        <TypedText>{note}</TypedText>
        {body}
        {next && next.metres > 0 && (
          <Group gap={6} c="dimmed">
            <IoNavigateOutline aria-hidden />
            <Text size="xs">{t('travelled', { distance: format.distance(next.metres) })}</Text>
          </Group>
        )}
      </Stack>
    </Group>
  );
};

export const TripTimeline = ({ trip }: { trip: CompanyTrip }): ReactNode => {
  const t = useText(tripsText);
  const { page = 1, turnTo } = useTripView();
  const { id } = trip;
  const track = useLiveQuery(tripsRepository.track, { params: { id } }).data?.points;
  const rows = useMemo(
    () =>
      timelineOf(trip, track ?? []).map((entry, index, all) => ({ entry, next: all[index + 1] })),
    [trip, track],
  );
  return (
    <Stack key={page} className="trip-timeline" gap={0} tabIndex={0}>
      <PagedList rows={rows} page={page} onTurn={turnTo}>
        {shown =>
          shown.length === 0 ? (
            <Card>
              <EmptyState icon={IoTimeOutline} title={t('noMoments')} hint={t('noMomentsHint')} />
            </Card>
          ) : (
            <Card
              component="ol"
              aria-label={t('timeline')}
              m={0}
              style={{ overflowWrap: 'anywhere' }}
            >
              {shown.map(row => (
                <Entry key={row.entry.id} {...row} />
              ))}
            </Card>
          )
        }
      </PagedList>
    </Stack>
  );
};
