import { Stack, Tabs } from '@mantine/core';
import type { ReactNode } from 'react';
import { IoLockClosedOutline } from 'react-icons/io5';
import { Outlet, useLocation, useNavigate } from 'react-router';
import { commonText } from '../i18n/common.locales';
import { useText } from '../i18n/text.hook';
import { useIsAdmin } from '../session.context';
import { Banner } from '../ui/banner.component';
import { Page } from '../ui/page.component';
import { settingsPageText } from './settings-page.locales';

const TABS = [
  ['company', '/settings'],
  ['occurrenceTypes', '/settings/occurrence-types'],
  ['operators', '/settings/operators'],
] as const;

/** The layout route of the tabs, which come from more than one module. */
export const SettingsPage = (): ReactNode => {
  const t = useText(settingsPageText);
  const common = useText(commonText);
  const navigate = useNavigate();
  const current = useLocation().pathname.replace(/\/$/, '');
  return (
    <Page title={t('title')}>
      {useIsAdmin() ? (
        <Tabs value={current} onChange={path => path && navigate(path)}>
          <Tabs.List>
            {TABS.map(([label, path]) => (
              <Tabs.Tab key={path} value={path} fw={600}>
                {t(label)}
              </Tabs.Tab>
            ))}
          </Tabs.List>
          <Tabs.Panel value={current} pt="md">
            <Stack gap="md">
              <Outlet />
            </Stack>
          </Tabs.Panel>
        </Tabs>
      ) : (
        <Banner tone="neutral" icon={IoLockClosedOutline}>
          {common('error.forbidden')}
        </Banner>
      )}
    </Page>
  );
};
