import { Stack, Tabs } from '@mantine/core';
import type { ReactNode } from 'react';
import { IoLockClosedOutline } from 'react-icons/io5';
import { Outlet, useLocation, useNavigate } from 'react-router';
import { commonText } from '../../../shared/i18n/common.locales';
import { useText } from '../../../shared/i18n/text.hook';
import { useIsAdmin } from '../../../shared/session.context';
import { Banner } from '../../../shared/ui/banner.component';
import { Page } from '../../../shared/ui/page.component';
import { settingsPageText } from '../settings-page.locales';

const TABS = [
  ['company', '/settings'],
  ['occurrenceTypes', '/settings/occurrence-types'],
  ['maps', '/settings/maps'],
  ['operators', '/settings/operators'],
  ['personalData', '/settings/personal-data'],
] as const;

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
