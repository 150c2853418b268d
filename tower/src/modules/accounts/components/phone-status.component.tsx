import type { SyncReport } from '@haulnote/contract/accounts/account.schema';
import { Group, Text } from '@mantine/core';
import type { ReactNode } from 'react';
import { IoCloudOfflineOutline, IoPhonePortraitOutline } from 'react-icons/io5';
import { useLiveQuery } from '../../../shared/hooks/live-query.hook';
import { minutesSince, useNow } from '../../../shared/hooks/now.hook';
import { useFormat, useText } from '../../../shared/i18n/text.hook';
import { Banner } from '../../../shared/ui/banner.component';
import { Pill } from '../../../shared/ui/pill.component';
import { driversRepository } from '../drivers.repository';
import { phoneStatusText } from '../phone-status.locales';

// A phone with the app open reports every minute.
const LONG_SILENCE_MINUTES = 30;
const MINUTES_A_DAY = 24 * 60;

/** An old report says nothing of what was recorded since, so it shows its age and is never green. */
const Freshness = ({ report }: { report: SyncReport }): ReactNode => {
  const t = useText(phoneStatusText);
  const format = useFormat();
  const minutes = minutesSince(report.reportedAt, useNow());
  if (minutes <= LONG_SILENCE_MINUTES)
    return report.pendingCount === 0 && <Pill tone="done">{t('allSent')}</Pill>;
  const days = Math.floor(minutes / MINUTES_A_DAY);
  const duration = days > 1 ? t('days', { days }) : format.duration(minutes);
  return <Pill tone="neutral">{t('noSyncFor', { duration })}</Pill>;
};

const AppVersion = ({ report }: { report: SyncReport }): ReactNode => {
  const t = useText(phoneStatusText);
  const { appVersion, isAppTooOld, isAppNewer } = report;
  if (isAppTooOld) return <Pill tone="failed">{t('appTooOld', { appVersion })}</Pill>;
  if (isAppNewer) return <Pill tone="failed">{t('appNewer', { appVersion })}</Pill>;
  return (
    <Text size="xs" c="dimmed">
      {t('app', { appVersion })}
    </Text>
  );
};

export const PhoneStatus = ({ report }: { report: SyncReport | null }): ReactNode => {
  const t = useText(phoneStatusText);
  const format = useFormat();
  if (!report) return <Text c="dimmed">{t('neverSynced')}</Text>;
  const { reportedAt, pendingCount, failedCount } = report;
  return (
    <div>
      <Group gap={6} style={{ rowGap: 2 }}>
        <Freshness report={report} />
        {pendingCount > 0 && <Pill tone="unsent">{t('pending', { count: pendingCount })}</Pill>}
        {failedCount > 0 && <Pill tone="failed">{t('failed', { count: failedCount })}</Pill>}
        <AppVersion report={report} />
      </Group>
      <Text size="xs" c="dimmed" mt={2}>
        {t('lastSync', { when: format.dateTime(reportedAt) })}
      </Text>
    </div>
  );
};

/** Shows nothing while the driver's phone is known to have sent everything. */
export const UnsentWarning = ({ driverId }: { driverId: string }): ReactNode => {
  const t = useText(phoneStatusText);
  const format = useFormat();
  const now = useNow();
  const { data: driver } = useLiveQuery(driversRepository.withSyncReport, {
    params: { id: driverId },
  });
  if (!driver?.report) return null;
  const { reportedAt, pendingCount: count } = driver.report;
  const values = { name: driver.name, when: format.dateTime(reportedAt) };
  if (count > 0)
    return (
      <Banner tone="unsent" icon={IoPhonePortraitOutline}>
        {t('unsent', { ...values, count })}
      </Banner>
    );
  return (
    minutesSince(reportedAt, now) > LONG_SILENCE_MINUTES && (
      <Banner tone="unsent" icon={IoCloudOfflineOutline}>
        {t('silent', values)}
      </Banner>
    )
  );
};
