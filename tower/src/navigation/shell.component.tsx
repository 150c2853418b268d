import { termText } from '@haulnote/presentation/text/term.locales';
import { AppShell, Box, Burger, Group, Text } from '@mantine/core';
import { useDisclosure } from '@mantine/hooks';
import type { ReactNode } from 'react';
import { ScrollRestoration } from 'react-router';
import { AccountMenu } from '../modules/auth';
import { commonText } from '../shared/i18n/common.locales';
import { useText } from '../shared/i18n/text.hook';
import { Slot } from '../shared/slot.component';
import { Logo } from '../shared/ui/logo.component';
import { LeaveGuard } from './leave-guard.component';
import { LiveIndicator } from './live-indicator.component';
import { PageArea, SkipLink } from './page-area.component';
import { SideBar } from './side-bar.component';
import './shell.css';

const SIDE_BAR_WIDTH = 216;

export const Shell = (): ReactNode => {
  const t = useText(commonText);
  const term = useText(termText);
  const [isMenuOpen, menu] = useDisclosure();

  return (
    <AppShell
      header={{ height: 56 }}
      navbar={{ width: SIDE_BAR_WIDTH, breakpoint: 'md', collapsed: { mobile: !isMenuOpen } }}
      padding={{ base: 'sm', sm: 'lg' }}
    >
      <SkipLink />
      <AppShell.Header>
        <Group h="100%" px="md" wrap="nowrap">
          <Burger
            hiddenFrom="md"
            size="sm"
            opened={isMenuOpen}
            onClick={menu.toggle}
            aria-label={t('menu')}
            aria-expanded={isMenuOpen}
          />
          <Group gap="xs" w={{ md: SIDE_BAR_WIDTH - 12 }} wrap="nowrap" visibleFrom="sm">
            <Logo size={34} />
            <div>
              <Text fw={800} size="md" lh={1.1}>
                Haulnote
              </Text>
              <Text size="xs" c="dimmed">
                {term('controlTower')}
              </Text>
            </div>
          </Group>
          <Box flex={1}>
            <Slot name="header" />
          </Box>
          <Slot name="headerAlerts" />
          <LiveIndicator />
          <AccountMenu />
        </Group>
      </AppShell.Header>
      <AppShell.Navbar
        className="side-bar"
        mod={{ open: isMenuOpen }}
        p="xs"
        style={{ overflowY: 'auto' }}
      >
        <SideBar onNavigate={menu.close} />
      </AppShell.Navbar>
      <PageArea />
      <LeaveGuard />
      <ScrollRestoration />
    </AppShell>
  );
};
