import type { IssuedInvitations } from '@haulnote/contract/invitations/invitation.route';
import { Button, Group, Stack, Text } from '@mantine/core';
import { useClipboard, useDisclosure, useWindowEvent } from '@mantine/hooks';
import { useState, type ReactNode } from 'react';
import { IoChatbubbleOutline, IoCheckmark, IoCopyOutline, IoPrintOutline } from 'react-icons/io5';
import { useText } from '../../../shared/i18n/text.hook';
import { useUnsavedWork } from '../../../shared/leaving/unsaved-work.hook';
import { Banner } from '../../../shared/ui/banner.component';
import { ConfirmDialog, Dialog } from '../../../shared/ui/dialog.component';
import { UnsentWarning } from '../components/phone-status.component';
import { InvitationCard, PrintedCards } from './invitation-card.component';
import { invitationsText } from './invitations.locales';
import type { Inviting } from './inviting.hook';
import { Recipients } from './recipients.component';
import { useSending } from './sending.hook';

const CopyLinkButton = ({ url }: { url: string }): ReactNode => {
  const t = useText(invitationsText);
  const { copy, copied } = useClipboard();
  const Icon = copied ? IoCheckmark : IoCopyOutline;
  return (
    <Button variant="default" leftSection={<Icon aria-hidden />} onClick={() => copy(url)}>
      {t(copied ? 'copied' : 'copyLink')}
    </Button>
  );
};

const IssuedDialog = ({
  invitations,
  hasGateway,
  onClose,
}: IssuedInvitations & { onClose(): void }): ReactNode => {
  const t = useText(invitationsText);
  const { states, unsent, isSending, sendAll } = useSending(invitations);
  const count = invitations.length;
  const only = count === 1 ? invitations[0] : undefined;
  const canSend = hasGateway && (isSending || unsent.length > 0);
  const notTexted = invitations.filter(({ driverId }) => states[driverId] !== 'sent');
  const cards = notTexted.length > 0 ? notTexted : invitations;

  // One invitation may have been scanned off the screen. Of many, only a card or an SMS reaches its driver.
  const [hasPrinted, setHasPrinted] = useState(false);
  useWindowEvent('afterprint', () => setHasPrinted(true));
  const wouldLoseSome = !only && !hasPrinted && notTexted.length > 0;
  useUnsavedWork(() => wouldLoseSome);
  const [isAsking, question] = useDisclosure();

  return (
    <Dialog
      title={t('issued', { count })}
      size={600}
      closeOnClickOutside={false}
      onClose={wouldLoseSome ? question.open : onClose}
    >
      <Stack gap="sm">
        {only && <InvitationCard invitation={only} />}
        {only && <UnsentWarning driverId={only.driverId} />}
        {(hasGateway || !only) && <Recipients invitations={invitations} states={states} />}
        {invitations.some(({ url }) => !url.startsWith('https:')) && (
          <Banner tone="unsent">{t('notHttps')}</Banner>
        )}
        <Text size="xs" c="dimmed">
          {t('shownOnce', { count })} {t('effect')} {!hasGateway && t('noGateway')}
        </Text>
        <Group justify="flex-end" gap="xs">
          {only && <CopyLinkButton url={only.url} />}
          <Button
            variant={canSend ? 'default' : 'filled'}
            leftSection={<IoPrintOutline aria-hidden />}
            onClick={() => window.print()}
          >
            {t('print', { count: cards.length })}
          </Button>
          {hasGateway && (
            <Button
              leftSection={<IoChatbubbleOutline aria-hidden />}
              disabled={!canSend}
              loading={isSending}
              onClick={sendAll}
            >
              {only || unsent.length === 0 ? t('send') : t('sendMany', { total: unsent.length })}
            </Button>
          )}
        </Group>
      </Stack>
      <PrintedCards invitations={cards} />
      {isAsking && (
        <ConfirmDialog
          title={t('notHandedOver', { count: notTexted.length })}
          label={t('closeAnyway')}
          tone="failed"
          onConfirm={onClose}
          onCancel={question.close}
        >
          <Text>{t('notHandedOverEffect')}</Text>
        </ConfirmDialog>
      )}
    </Dialog>
  );
};

export const InvitationDialogs = ({ issued, replacing, isIssuing, close }: Inviting): ReactNode => {
  const t = useText(invitationsText);
  if (issued) return <IssuedDialog {...issued} onClose={close} />;
  if (!replacing) return null;
  const { holders, confirm } = replacing;
  const values = { count: holders.length, name: holders[0]?.name ?? '' };
  return (
    <ConfirmDialog
      title={t('replaceTitle', values)}
      label={t('replace')}
      isBusy={isIssuing}
      onConfirm={confirm}
      onCancel={close}
    >
      <Text>{t('replaceEffect', values)}</Text>
    </ConfirmDialog>
  );
};
