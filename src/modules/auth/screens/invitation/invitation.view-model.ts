import { readInvitation } from '@haulnote/contract/invitations/invitation.rule';
import { useRef, useState } from 'react';
import { useForm, type UseFormReturn } from 'react-hook-form';
import { asFailure } from '../../../../core/failure';
import { useApp } from '../../../../shared/app.context';
import { commonText } from '../../../../shared/i18n/common.locales';
import { useText } from '../../../../shared/i18n/text.hook';
import { useHardwareBack } from '../../hooks/hardware-back.hook';
import { invitationText } from '../../invitation.locales';
import { fetchInvitation, type CheckedInvitation } from '../../repositories/invitation.repository';

const REFUSALS = ['invitation_unknown', 'invitation_used', 'invitation_expired'] as const;

export interface InvitationViewModel {
  linkForm: UseFormReturn<{ link: string }>;
  isScanning: boolean;
  /** Null until its server has named the driver. */
  invitation: CheckedInvitation | null;
  refusal: string | null;
  startScanning(): void;
  onScan(text: string): void;
  check(): Promise<void>;
  accept(password?: string): Promise<void>;
  back(): void;
}

export const useInvitationViewModel = (onLeave: () => void): InvitationViewModel => {
  const t = useText(invitationText);
  const common = useText(commonText);
  const { session, device } = useApp();
  const linkForm = useForm({ defaultValues: { link: '' } });
  const [isScanning, setIsScanning] = useState(false);
  const [invitation, setInvitation] = useState<CheckedInvitation | null>(null);
  const [refusal, setRefusal] = useState<string | null>(null);
  // The camera reports one code many times a second.
  const hasScanned = useRef(false);

  const showFailure = (error: unknown): void => {
    const { kind, code } = asFailure(error);
    const known = REFUSALS.find(candidate => candidate === code);
    setRefusal(known ? t(known) : common(`failure.${kind}`));
  };

  const check = linkForm.handleSubmit(async ({ link }) => {
    const refuse = (message: string): void => linkForm.setError('link', { message });
    setRefusal(null);
    const typed = readInvitation(link);
    if (!typed) return refuse('not_an_invitation');
    const serverUrl = typed.serverUrl ?? session.connectionTo().serverUrl;
    if (!serverUrl) return refuse('needs_link');
    if (!device.facts.allowsPlainHttp && !serverUrl.startsWith('https:'))
      return refuse('https_only');
    return fetchInvitation(session, serverUrl, typed.code).then(setInvitation, showFailure);
  });

  const startScanning = (): void => {
    hasScanned.current = false;
    setRefusal(null);
    setIsScanning(true);
  };

  const onScan = (text: string): void => {
    if (hasScanned.current) return;
    if (!readInvitation(text)?.serverUrl) return setRefusal(t('otherCode'));
    hasScanned.current = true;
    setIsScanning(false);
    // Left in the field, so that a try with no signal needs no second scan.
    linkForm.setValue('link', text);
    check();
  };

  const accept = async (password?: string): Promise<void> => {
    if (!invitation) return;
    setRefusal(null);
    await session
      .acceptInvitation(invitation.serverUrl, { ...invitation.claim, password })
      // The office has given the driver an e-mail address meanwhile, so they need a password.
      .catch(error => (asFailure(error).fields?.password ? check() : showFailure(error)));
  };

  const back = (): void => {
    if (!isScanning && !invitation) return onLeave();
    setRefusal(null);
    setIsScanning(false);
    setInvitation(null);
  };
  useHardwareBack(back);

  return { linkForm, isScanning, invitation, refusal, startScanning, onScan, check, accept, back };
};
