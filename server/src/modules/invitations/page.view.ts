import type { Language } from '@haulnote/contract/core/language';
import { invitationLinkOf } from '@haulnote/contract/invitations/invitation.rule';
import { createFormat, LOCALES } from '@haulnote/presentation/text/format';
import { translator } from '@haulnote/presentation/text/translate';
import type { FastifyReply } from 'fastify';
import { ApiError } from '../../core/http/api-error';
import type { Services } from '../../core/module';
import { limitGuesses } from '../auth';
import { loadCompany } from '../company';
import {
  browserLanguageOf,
  GLYPHS,
  privacyLinkOf,
  sendReceiverPage,
  type ReceiverPage,
} from '../messaging';
import { invitationText } from './invitation.locales';
import { findInvitation } from './invitation.query';
import { refusalOf } from './usable.rule';

const STEPS = `
<section>
  <p>1. {{install}}</p>
  <p>2. {{copy}}</p>
  <strong>{{link}}</strong>
  <p>3. {{paste}}</p>
</section>
<p class="updated">{{validity}}</p>`;

const REFUSAL_GLYPHS = {
  invitation_unknown: GLYPHS.alert,
  invitation_used: GLYPHS.dash,
  invitation_expired: GLYPHS.clock,
  rate_limited: GLYPHS.clock,
};

const describeRefusal = (
  refusal: keyof typeof REFUSAL_GLYPHS,
  language: Language,
): ReceiverPage => {
  const t = translator(invitationText, language);
  return {
    locale: LOCALES[language],
    title: t(`title.${refusal}`),
    hint: t(`hint.${refusal}`),
    emblem: { tone: 'occurrence', path: REFUSAL_GLYPHS[refusal] },
  };
};

/** Messaging apps preview links, so this changes nothing and does not name the driver. */
export const sendInvitationPage = async (
  { db, pool }: Services,
  reply: FastifyReply,
  { code, publicUrl }: { code: string; publicUrl: string },
): Promise<FastifyReply> => {
  const { request } = reply;
  const invitation = await limitGuesses(pool, request.ip, () => findInvitation(db, code)).catch(
    error => (error instanceof ApiError ? ('rate_limited' as const) : Promise.reject(error)),
  );
  if (!invitation || invitation === 'rate_limited') {
    const page = describeRefusal(invitation ?? 'invitation_unknown', browserLanguageOf(request));
    return sendReceiverPage(reply.status(invitation ? 429 : 404), page);
  }

  const company = await loadCompany(db, invitation.companyId);
  const { name: carrier, language } = company;
  const privacy = privacyLinkOf(invitation.companyId, language);
  const refusal = refusalOf(invitation);
  if (refusal)
    return sendReceiverPage(reply, { ...describeRefusal(refusal, language), carrier, privacy });

  const t = translator(invitationText, language);
  const page = {
    locale: LOCALES[language],
    carrier,
    privacy,
    title: t('title.open'),
    hint: t('hint.open'),
    emblem: { tone: 'action', path: GLYPHS.truck } as const,
    install: t('install'),
    copy: t('copy'),
    link: invitationLinkOf(publicUrl, invitation.code),
    paste: t('paste'),
    validity: t('validity', { when: createFormat(company).dateTime(invitation.expiresAt) }),
  };
  return sendReceiverPage(reply, page, { details: STEPS, footer: '' });
};
