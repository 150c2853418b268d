import type { Invitation } from '@haulnote/contract/invitations/invitation.route';
import { Box, Group, Text } from '@mantine/core';
import type { ReactNode } from 'react';
import { usePhoneFormat } from '../../../shared/i18n/phone-format.hook';
import { useText } from '../../../shared/i18n/text.hook';
import { palette, type Tone } from '../../../shared/theme';
import { Pill } from '../../../shared/ui/pill.component';
import { invitationsText } from './invitations.locales';
import type { Sending, SendState } from './sending.hook';

const TONES: Partial<Record<SendState, Tone>> = {
  sent: 'done',
  sending: 'neutral',
  invitation_used: 'neutral',
};

interface RecipientsProps extends Pick<Sending, 'states'> {
  invitations: Invitation[];
}

/** Each driver's number and how their SMS fared. Those who still need their invitation come first. */
export const Recipients = ({ invitations, states }: RecipientsProps): ReactNode => {
  const t = useText(invitationsText);
  const formatPhone = usePhoneFormat();
  const sent = invitations.filter(({ driverId }) => states[driverId] === 'sent');
  const rest = invitations.filter(({ driverId }) => states[driverId] !== 'sent');
  const hasTried = Object.keys(states).length > 0;
  return (
    <>
      <Box
        role="list"
        aria-label={t('recipients')}
        tabIndex={0}
        mah="40vh"
        px="sm"
        py={4}
        bd={`1px solid ${palette.border}`}
        bdrs="md"
        style={{ overflowY: 'auto' }}
      >
        {[...rest, ...sent].map(({ driverId, driverName, mobile }) => {
          const state = states[driverId];
          return (
            <Group key={driverId} role="listitem" gap="xs" mih={32} py={2}>
              <Text fw={600} flex="1 1 160px">
                {driverName}
              </Text>
              {state && <Pill tone={TONES[state] ?? 'failed'}>{t(`state.${state}`)}</Pill>}
              <Text c="dimmed" miw={125} ta="right">
                {mobile ? formatPhone(mobile) : t('state.no_mobile')}
              </Text>
            </Group>
          );
        })}
      </Box>
      {hasTried && invitations.length > 1 && (
        <Text role="status" fw={600}>
          {t('sentOf', { sent: sent.length, total: invitations.length })}
        </Text>
      )}
    </>
  );
};
