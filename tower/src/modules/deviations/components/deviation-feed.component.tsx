import type { DeviationFilter } from '@haulnote/contract/deviations/deviation.route';
import type { Deviation } from '@haulnote/contract/deviations/deviation.schema';
import { Anchor, Box, Card, Group, Title, type CardProps } from '@mantine/core';
import type { UseQueryResult } from '@tanstack/react-query';
import { useDeferredValue, useState, type ReactNode } from 'react';
import { Link } from 'react-router';
import { useText } from '../../../shared/i18n/text.hook';
import { Loaded } from '../../../shared/ui/loaded.component';
import { deviationsText } from '../deviations.locales';
import { DeviationButton } from './deviation-button.component';
import { DeviationDialog } from './lazy-deviation-dialog.component';

const MOST_SHOWN = 15;
const IN_VIEW = 5;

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
  // Those in view are drawn as the list arrives, and the rest a moment later.
  const drawn = useDeferredValue(deviations.data ? MOST_SHOWN : IN_VIEW);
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
                  .slice(0, drawn)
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
