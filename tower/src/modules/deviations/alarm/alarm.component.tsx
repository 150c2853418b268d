import { ActionIcon, Button, Tooltip } from '@mantine/core';
import { useState, type ReactNode } from 'react';
import { IoNotificationsOffOutline, IoWarning } from 'react-icons/io5';
import { useNavigate } from 'react-router';
import { useText } from '../../../shared/i18n/text.hook';
import { showToast } from '../../../shared/ui/toast.util';
import { DeviationDialog } from '../components/lazy-deviation-dialog.component';
import { rankingText } from '../ranking.locales';
import { notificationPermission, useAlarm } from './alarm.hook';

const AllowNotifications = (): ReactNode => {
  const t = useText(rankingText);
  const [permission, setPermission] = useState(notificationPermission);
  if (permission === null || permission === 'granted') return null;

  const ask = async (): Promise<void> => {
    const answer = await Notification.requestPermission();
    setPermission(answer);
    if (answer === 'granted') showToast(t('alertsOn'));
    if (answer === 'denied') showToast(t('alertsBlocked'), 'failed');
  };
  return (
    <Tooltip label={t('allowAlerts')}>
      <ActionIcon
        variant="default"
        size="lg"
        visibleFrom="md"
        aria-label={t('allowAlerts')}
        onClick={ask}
      >
        <IoNotificationsOffOutline size={18} />
      </ActionIcon>
    </Tooltip>
  );
};

/** Stands in the header, so that an urgent deviation is heard and seen on any page. */
export const Alarm = (): ReactNode => {
  const t = useText(rankingText);
  const navigate = useNavigate();
  const [openId, setOpenId] = useState<string | null>(null);
  const [first, ...others] = useAlarm(setOpenId);
  return (
    <>
      {first && (
        <Button
          color="failed"
          size="xs"
          flex="none"
          leftSection={<IoWarning size={16} aria-hidden />}
          onClick={() =>
            others.length > 0 ? navigate('/deviations?severity=urgent') : setOpenId(first.id)
          }
        >
          {t('urgent', { count: others.length + 1 })}
        </Button>
      )}
      <AllowNotifications />
      {openId && <DeviationDialog key={openId} id={openId} onClose={() => setOpenId(null)} />}
    </>
  );
};
