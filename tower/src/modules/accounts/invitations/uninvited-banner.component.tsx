import { Button } from '@mantine/core';
import type { ReactNode } from 'react';
import { IoQrCodeOutline } from 'react-icons/io5';
import { useLiveQuery } from '../../../shared/hooks/live-query.hook';
import { useText } from '../../../shared/i18n/text.hook';
import { Banner } from '../../../shared/ui/banner.component';
import { invitationsText } from './invitations.locales';
import { invitationsRepository } from './invitations.repository';
import type { Inviting } from './inviting.hook';

/** Reaches every page of the list, where the ticks reach only one. */
export const UninvitedBanner = ({ invite, isIssuing }: Inviting): ReactNode => {
  const t = useText(invitationsText);
  const drivers = useLiveQuery(invitationsRepository.needed, {}).data?.drivers ?? [];
  const count = drivers.length;
  if (count === 0) return null;
  const button = (
    <Button size="xs" flex="none" loading={isIssuing} onClick={() => invite(drivers)}>
      {t('inviteAll', { count })}
    </Button>
  );
  return (
    <Banner tone="action" icon={IoQrCodeOutline} action={button}>
      {t('needed', { count })}
    </Banner>
  );
};
