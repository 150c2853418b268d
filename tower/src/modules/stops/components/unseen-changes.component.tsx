import type { Delivery } from '@haulnote/contract/deliveries/delivery.schema';
import type { StopRevision } from '@haulnote/contract/deliveries/revision.schema';
import { stopText } from '@haulnote/presentation/planning/stop.locales';
import { Anchor, Group, Table, Text } from '@mantine/core';
import type { ReactNode } from 'react';
import { Link } from 'react-router';
import { useLiveQuery } from '../../../shared/hooks/live-query.hook';
import { useText } from '../../../shared/i18n/text.hook';
import { Loaded } from '../../../shared/ui/loaded.component';
import { useChangeRows } from '../hooks/change-rows.hook';
import { pathOfStop } from '../stop-action.rule';
import { stopDetailText } from '../stop-detail.locales';
import { stopsRepository } from '../stops.repository';
import { StopPill } from './whereabouts.component';

/** The stop that a driver recorded, beside what the office had made of it. */
export const UnseenChanges = ({
  seen,
  newest,
}: Record<'seen' | 'newest', StopRevision>): ReactNode => {
  const t = useText(stopDetailText);
  const rows = useChangeRows(seen, newest);
  if (rows.length === 0) return null;
  return (
    <Table
      aria-label={t('changes')}
      layout="fixed"
      horizontalSpacing="sm"
      verticalSpacing={4}
      style={{ overflowWrap: 'anywhere' }}
      data={{
        head: [t('change'), t('asSeen'), t('asChanged')],
        body: rows.map(row => row.map(words => words || '—')),
      }}
    />
  );
};

/** A resolved stop shows what was signed, so its newest revision and its rest are fetched apart. */
export const UnseenEdit = ({ stop }: { stop: Delivery }): ReactNode => {
  const t = useText(stopDetailText);
  const label = useText(stopText);
  const query = useLiveQuery(stopsRepository.unseenEdit, { params: stop });
  return (
    <Loaded query={query}>
      {({ newest, rests }) => (
        <>
          <UnseenChanges seen={stop} newest={newest} />
          {rests.map(rest => (
            <Group key={rest.id} gap="xs" px="sm">
              <Anchor component={Link} to={pathOfStop(rest)}>
                {t(
                  rest.status === 'pending' && rest.returnReason !== 'dropped'
                    ? 'restPending'
                    : 'rest',
                )}
              </Anchor>
              <StopPill stop={rest} />
              <Text size="xs" c="dimmed">
                {label('invoice', { number: rest.invoiceNumbers.join(', ') })}
              </Text>
            </Group>
          ))}
        </>
      )}
    </Loaded>
  );
};
