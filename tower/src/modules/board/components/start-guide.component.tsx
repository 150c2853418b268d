import type { BoardFigures } from '@haulnote/contract/board/board.schema';
import { Box, Button, Card, Divider, Group, Text, Title } from '@mantine/core';
import { Fragment, type ReactNode } from 'react';
import { IoBusOutline, IoCheckmark, IoCubeOutline, IoPersonOutline } from 'react-icons/io5';
import { Link } from 'react-router';
import { useText } from '../../../shared/i18n/text.hook';
import { useIsAdmin } from '../../../shared/session.context';
import { IconDisc } from '../../../shared/ui/empty-state.component';
import { Pill } from '../../../shared/ui/pill.component';
import { boardText } from '../board.locales';
import { StartExtras } from './start-extras.component';

const STEPS = [
  { name: 'vehicle', icon: IoBusOutline, to: '/vehicles' },
  { name: 'driver', icon: IoPersonOutline, to: '/drivers' },
  { name: 'trip', icon: IoCubeOutline, to: '/trips' },
] as const;

export const StartGuide = ({ has }: Pick<BoardFigures, 'has'>): ReactNode => {
  const t = useText(boardText);
  const isAdmin = useIsAdmin();
  const next = STEPS.find(({ name }) => !has[name]);
  return (
    <Card padding="xl" w="100%" maw={720} mx="auto" mt="xl">
      <Title order={2} fz={18}>
        {t('guide')}
      </Title>
      <Text c="dimmed" mt={4}>
        {t('guideHint')}
      </Text>
      {STEPS.map(({ name, icon, to }, index) => (
        <Fragment key={name}>
          <Divider my="md" />
          <Group role="group" aria-label={t(`step.${name}`)}>
            <IconDisc
              size={44}
              icon={has[name] ? IoCheckmark : icon}
              tone={has[name] ? 'done' : 'action'}
            />
            <Box flex={1} miw={180}>
              <Title order={3}>
                {index + 1}. {t(`step.${name}`)}
              </Title>
              <Text c="dimmed">{t(`hint.${name}`)}</Text>
            </Box>
            {has[name] ? (
              <Pill tone="done">{t('done')}</Pill>
            ) : (
              <Button component={Link} to={to} variant={name === next?.name ? 'filled' : 'default'}>
                {t(`go.${name}`)}
              </Button>
            )}
          </Group>
        </Fragment>
      ))}
      {isAdmin && <StartExtras />}
    </Card>
  );
};
