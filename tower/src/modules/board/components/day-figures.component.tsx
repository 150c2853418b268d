import type { BoardFigures } from '@haulnote/contract/board/board.schema';
import { Anchor, Card, Group, SimpleGrid, Skeleton, Text } from '@mantine/core';
import type { ReactNode } from 'react';
import type { IconType } from 'react-icons';
import {
  IoCheckmarkDoneOutline,
  IoFlagOutline,
  IoLocationOutline,
  IoNavigateOutline,
} from 'react-icons/io5';
import { Link } from 'react-router';
import { useFormat, useText } from '../../../shared/i18n/text.hook';
import type { Tone } from '../../../shared/theme';
import { IconDisc } from '../../../shared/ui/empty-state.component';
import { boardText } from '../board.locales';

const HEIGHT = 88;

interface FigureProps {
  icon: IconType;
  tone: Tone;
  label: string;
  value: number;
  hint: string;
  link?: ReactNode;
}

const Figure = ({ icon, tone, label, value, hint, link }: FigureProps): ReactNode => (
  <Card role="group" aria-label={label} py="xs" mih={HEIGHT}>
    <Group gap="sm" wrap="nowrap">
      <IconDisc icon={icon} tone={tone} size={40} />
      <div>
        <Text fz={13} fw={600} c="neutral">
          {label}
        </Text>
        <Text fz={22} fw={800} lh={1.3}>
          {useFormat().number(value)}
        </Text>
        <Text size="xs" c="dimmed">
          {hint}
          {link && <> · {link}</>}
        </Text>
      </div>
    </Group>
  </Card>
);

export const DayFigures = ({ figures }: { figures: BoardFigures | undefined }): ReactNode => {
  const t = useText(boardText);
  const { number } = useFormat();
  if (!figures) return <Skeleton h={HEIGHT} radius="lg" />;
  const { tripsInProgress, tripsToStart, tripsFinished, partial, refused } = figures;
  return (
    <SimpleGrid cols={{ base: 1, xs: 2, md: 4 }}>
      <Figure
        icon={IoNavigateOutline}
        tone="action"
        label={t('running')}
        value={tripsInProgress}
        hint={t('toStart', { number: number(tripsToStart) })}
      />
      <Figure
        icon={IoLocationOutline}
        tone="action"
        label={t('stopsLeft')}
        value={figures.stopsLeft}
        hint={t('stopsLeftHint')}
      />
      <Figure
        icon={IoCheckmarkDoneOutline}
        tone="done"
        label={t('delivered')}
        value={figures.delivered}
        hint={t('otherOutcomes', { partial: number(partial), refused: number(refused) })}
      />
      <Figure
        icon={IoFlagOutline}
        tone="done"
        label={t('finished')}
        value={tripsFinished}
        hint={t('finishedHint', { number: number(tripsFinished + tripsInProgress + tripsToStart) })}
        link={
          tripsFinished > 0 && (
            <Anchor component={Link} to="/trips?status=not_checked_in" inherit underline="always">
              {t('checkIn')}
            </Anchor>
          )
        }
      />
    </SimpleGrid>
  );
};
