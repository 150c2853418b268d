import type { DeviationFilter } from '@haulnote/contract/deviations/deviation.route';
import type { Deviation } from '@haulnote/contract/deviations/deviation.schema';
import { Anchor, Box, Card, Group, Title, type CardProps } from '@mantine/core';
import { useState, type ReactNode } from 'react';
import { Link } from 'react-router';
import { useLiveQuery } from '../../../shared/hooks/live-query.hook';
import { useText } from '../../../shared/i18n/text.hook';
import { Loaded } from '../../../shared/ui/loaded.component';
import { deviationsText } from '../deviations.locales';
import { deviationsRepository } from '../deviations.repository';
import { DeviationButton } from './deviation-button.component';
import { DeviationDialog } from './deviation-dialog.component';

const MOST_SHOWN = 15;

interface DeviationFeedProps extends Pick<CardProps, 'h' | 'mah'> {
  title: string;
  badge?: ReactNode;
  filter: Pick<DeviationFilter, 'tripId' | 'status'>;
  leadOf(deviation: Deviation): string;
  empty: ReactNode;
}

/** A card with the latest deviations that match, each of which opens in place. */
export const DeviationFeed = ({
  title,
  badge,
  filter,
  leadOf,
  empty,
  ...size
}: DeviationFeedProps): ReactNode => {
  const t = useText(deviationsText);
  const [openId, setOpenId] = useState<string | null>(null);
  const deviations = useLiveQuery(deviationsRepository.feed, { query: filter });
  return (
    <Card component="section" aria-label={title} padding={0} {...size}>
      <Group gap="xs" px="md" pt="md" pb={6}>
        <Title order={2}>{title}</Title>
        {badge}
        {Boolean(deviations.data?.rows.length) && (
          <Anchor component={Link} to={`/deviations?${new URLSearchParams(filter)}`} ml="auto">
            {t('seeAll')}
          </Anchor>
        )}
      </Group>
      <Box px={10} pb={10} style={{ overflowY: 'auto' }}>
        <Loaded query={deviations}>
          {({ rows }) =>
            rows.length === 0
              ? empty
              : rows
                  .slice(0, MOST_SHOWN)
                  .map(row => (
                    <DeviationButton
                      key={row.id}
                      deviation={row}
                      lead={leadOf(row)}
                      onOpen={setOpenId}
                    />
                  ))
          }
        </Loaded>
      </Box>
      {openId && <DeviationDialog id={openId} onClose={() => setOpenId(null)} />}
    </Card>
  );
};
