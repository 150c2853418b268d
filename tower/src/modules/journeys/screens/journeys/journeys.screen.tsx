import { isLocated } from '@haulnote/contract/core/place.util';
import { journeyListText } from '@haulnote/presentation/journey/journey-list.locales';
import {
  exportJourneyEvents,
  JourneyFilter,
  listJourneyEvents,
  type CompanyJourneyEvent,
} from '@haulnote/contract/journey/journey.route';
import { JOURNEY_TYPES } from '@haulnote/contract/journey/journey.schema';
import { activityTones } from '@haulnote/presentation/look/state-tones';
import { ACTIVITIES } from '@haulnote/contract/journey/logbook.rule';
import { termText } from '@haulnote/presentation/text/term.locales';
import { Group, Text } from '@mantine/core';
import type { ReactNode } from 'react';
import { IoTimeOutline } from 'react-icons/io5';
import { DriverDaysFilter } from '../../../../shared/components/driver-days-filter.component';
import { ExportMenu } from '../../../../shared/components/export-menu.component';
import { TripLink } from '../../../../shared/components/trip-link.component';
import { useLiveQuery } from '../../../../shared/hooks/live-query.hook';
import { useUrlFilters } from '../../../../shared/hooks/url-filters.hook';
import { useFormat, useText } from '../../../../shared/i18n/text.hook';
import { FilterSelect } from '../../../../shared/ui/filter-select.component';
import { Page } from '../../../../shared/ui/page.component';
import { PagedTable, type Column } from '../../../../shared/ui/paged-table.component';
import { Pill } from '../../../../shared/ui/pill.component';

export const JourneysScreen = (): ReactNode => {
  const t = useText(journeyListText);
  const term = useText(termText);
  const format = useFormat();
  const [filters, setFilters] = useUrlFilters(JourneyFilter);
  const events = useLiveQuery(listJourneyEvents, { query: filters }, ['trips']);

  const columns: Column<CompanyJourneyEvent>[] = [
    { title: t('time'), width: 160, render: ({ at }) => format.dateTime(at) },
    {
      title: t('event'),
      width: 170,
      render: ({ type }) => (
        <Pill tone={activityTones[ACTIVITIES[type]]}>{term(`journey.${type}`)}</Pill>
      ),
    },
    {
      title: t('duration'),
      width: 120,
      render: ({ minutes }) => minutes !== null && format.duration(minutes),
    },
    { title: t('driver'), render: ({ driverName }) => driverName },
    {
      title: t('trip'),
      render: ({ tripId, tripCode }) => <TripLink id={tripId} code={tripCode} />,
    },
    {
      title: t('note'),
      width: 320,
      render: event => (
        <Group gap={6}>
          {event.note && (
            <Text lineClamp={2} title={event.note} style={{ overflowWrap: 'anywhere' }}>
              {event.note}
            </Text>
          )}
          {event.flag && <Pill tone="occurrence">{term(`flag.${event.flag}`)}</Pill>}
          {!isLocated(event) && <Pill tone="unsent">{t('noLocation')}</Pill>}
        </Group>
      ),
    },
  ];

  return (
    <Page title={t('title')} actions={<ExportMenu route={exportJourneyEvents} filters={filters} />}>
      <Group gap="xs">
        <FilterSelect
          label={t('event')}
          placeholder={t('allEvents')}
          values={JOURNEY_TYPES}
          nameOf={type => term(`journey.${type}`)}
          value={filters.type}
          onChange={type => setFilters({ type })}
        />
        <DriverDaysFilter filters={filters} setFilters={setFilters} />
      </Group>
      <PagedTable
        query={events}
        columns={columns}
        empty={{ icon: IoTimeOutline, title: t('empty'), hint: t('emptyHint') }}
      />
    </Page>
  );
};
