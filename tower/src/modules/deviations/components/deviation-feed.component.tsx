import type { DeviationFilter } from '@haulnote/contract/deviations/deviation.route';
import type { Deviation } from '@haulnote/contract/deviations/deviation.schema';
import { Anchor, Box, Card, Group, Title, type CardProps } from '@mantine/core';
import type { UseQueryResult } from '@tanstack/react-query';
import { useState, type ReactNode } from 'react';
import { Link } from 'react-router';
import { useText } from '../../../shared/i18n/text.hook';
import { Loaded } from '../../../shared/ui/loaded.component';
import { deviationsText } from '../deviations.locales';
import { DeviationButton } from './deviation-button.component';
import { DeviationDialog } from './lazy-deviation-dialog.component';

const MOST_SHOWN = 15;

interface DeviationFeedProps extends Pick<CardProps, 'h' | 'mah'> {
  title: string;
  badge?: ReactNode;
  deviations: UseQueryResult<{ rows: Deviation[] }>;
  /** What "See all" lists. */
  filter: Pick<DeviationFilter, 'tripId' | 'status'>;
  leadOf(deviation: Deviation): string;
  empty: ReactNode;
}

/** A card with the first deviations of a list, each of which opens in place. */
export const DeviationFeed = ({
  title,
  badge,
  deviations,
  filter,
  leadOf,
  empty,
  ...size
}: DeviationFeedProps): ReactNode => {
  const t = useText(deviationsText);
  const [openId, setOpenId] = useState<string | null>(null);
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
