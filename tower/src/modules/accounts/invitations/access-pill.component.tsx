import type { CompanyDriver, DriverAccess } from '@haulnote/contract/accounts/account.schema';
import type { ReactNode } from 'react';
import { useText } from '../../../shared/i18n/text.hook';
import { ActivePill } from '../../../shared/lists/row-parts.component';
import type { Tone } from '../../../shared/theme';
import { Pill } from '../../../shared/ui/pill.component';
import { invitationsText } from './invitations.locales';

const TONES: Record<DriverAccess, Tone> = {
  invited: 'action',
  invited_by_sms: 'action',
  signed_in: 'done',
  has_password: 'action',
  invitation_expired: 'unsent',
  signed_out: 'unsent',
  not_invited: 'unsent',
};

export const AccessPill = ({ driver }: { driver: CompanyDriver }): ReactNode => {
  const t = useText(invitationsText);
  if (!driver.active) return <ActivePill isActive={false} />;
  return <Pill tone={TONES[driver.access]}>{t(`access.${driver.access}`)}</Pill>;
};
