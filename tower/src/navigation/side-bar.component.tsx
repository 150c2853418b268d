import { translator } from '@haulnote/presentation/text/translate';
import { NavLink, Text } from '@mantine/core';
import { Fragment, type ReactNode } from 'react';
import { NavLink as RouterLink } from 'react-router';
import { commonText } from '../shared/i18n/common.locales';
import { useText } from '../shared/i18n/text.hook';
import { NAV_SECTIONS } from '../shared/module.interface';
import { useIsAdmin } from '../shared/session.context';
import { MODULES } from './modules';

const ENTRIES = MODULES.flatMap(module => module.nav ?? []).sort((a, b) => a.order - b.order);

/** The entries close up in a short window, so that all stay in view. */
const ENTRY_HEIGHT = { usual: 36, least: 24 };

export const SideBar = ({ onNavigate }: { onNavigate(): void }): ReactNode => {
  const t = useText(commonText);
  const isAdmin = useIsAdmin();
  return NAV_SECTIONS.map(section => {
    const entries = ENTRIES.filter(
      entry => entry.section === section && (isAdmin || !entry.isForAdmins),
    );
    return (
      entries.length > 0 && (
        <Fragment key={section}>
          <Text size="xs" fw={700} tt="uppercase" c="dimmed" lts={0.6} px="sm" pt={8} pb={2}>
            {t(`nav.${section}`)}
          </Text>
          {entries.map(({ to, icon: Icon, text, label, Badge, Gate = Fragment }) => (
            <Gate key={to}>
              <NavLink
                component={RouterLink}
                to={to}
                label={translator(text)(label)}
                leftSection={<Icon size={18} aria-hidden />}
                rightSection={Badge && <Badge />}
                onClick={onNavigate}
                fw={600}
                h={ENTRY_HEIGHT.usual}
                mih={ENTRY_HEIGHT.least}
                py={0}
                bdrs="md"
              />
            </Gate>
          ))}
        </Fragment>
      )
    );
  });
};
