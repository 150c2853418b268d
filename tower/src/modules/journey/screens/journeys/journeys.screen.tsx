import { toWallTime } from '@haulnote/contract/core/company-time.util';
import { isLocated } from '@haulnote/contract/core/place.util';
import { isErased } from '@haulnote/contract/privacy/erased.rule';
import type { CompanyJourneyEvent } from '@haulnote/contract/journey/journey.route';
import { JOURNEY_TYPES } from '@haulnote/contract/journey/journey.schema';
import { ACTIVITIES } from '@haulnote/contract/journey/logbook.rule';
import { journeyListText } from '@haulnote/presentation/journey/journey-list.locales';
import { describeLength } from '@haulnote/presentation/journey/logbook-wording.util';
import { logbookText } from '@haulnote/presentation/journey/logbook.locales';
import { activityTones } from '@haulnote/presentation/look/state-tones';
import { termText } from '@haulnote/presentation/text/term.locales';
import { Anchor, Group, Text } from '@mantine/core';
import type { ReactNode } from 'react';
import { IoTimeOutline } from 'react-icons/io5';
import { Link } from 'react-router';
import { useFormat, useText } from '../../../../shared/i18n/text.hook';
import { useSession } from '../../../../shared/session.context';
import { ExportMenu } from '../../../../shared/ui/export-menu.component';
import { FilterSelect } from '../../../../shared/ui/filter-select.component';
import { Page } from '../../../../shared/ui/page.component';
import { PagedTable, type Column } from '../../../../shared/ui/paged-table.component';
import { Pill } from '../../../../shared/ui/pill.component';
import { DriverDaysFilter } from '../../../accounts';
import { EntryOrigin, pathOfDay } from '../../../timesheets';
import { TripLink } from '../../../trips';
import { useJourneysViewModel } from './journeys.view-model';

export const JourneysScreen = (): ReactNode => {
  const t = useText(journeyListText);
  const term = useText(termText);
  const words = useText(logbookText);
  const format = useFormat();
  const { timeZone } = useSession().company;
  const { filters, setFilters, page, exportList } = useJourneysViewModel();

  const columns: Column<CompanyJourneyEvent>[] = [
    {
      title: t('time'),
      width: 195,
      render: ({ at, driverId, struckBy }) => (
        <Anchor
          component={Link}
          to={pathOfDay(driverId, toWallTime(at, timeZone).slice(0, 10))}
          td={struckBy ? 'line-through' : undefined}
        >
          {format.dateTime(at)}
        </Anchor>
      ),
    },
    {
      title: t('event'),
      width: 170,
      render: ({ type }) => (
        <Pill tone={activityTones[ACTIVITIES[type]]}>{term(`journey.${type}`)}</Pill>
      ),
    },
    {
      title: t('duration'),
      width: 150,
      render: event => describeLength(event, words, format),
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
          {!isLocated(event) && !event.correction && !isErased(event.driverName) && (
            <Pill tone="unsent">{t('noLocation')}</Pill>
          )}
          <EntryOrigin entry={event} />
        </Group>
      ),
    },
  ];

  return (
    <Page title={t('title')} actions={<ExportMenu download={exportList} filters={filters} />}>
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
        query={page}
        columns={columns}
        empty={{ icon: IoTimeOutline, title: t('empty'), hint: t('emptyHint') }}
      />
    </Page>
  );
};
