import { ERRORS } from '@haulnote/contract/core/error-catalogue';
import { privacyText } from '@haulnote/presentation/privacy/privacy.locales';
import { LOCALES } from '@haulnote/presentation/text/format';
import { translator } from '@haulnote/presentation/text/translate';
import type { FastifyReply } from 'fastify';
import { ApiError } from '../../core/http/api-error';
import { browserLanguageOf, GLYPHS, sendReceiverPage } from '../messaging';

/** Someone who opened a removed picture in a tab of its own gets a page. Any other error goes on. */
export const explainRemoval = (error: unknown, reply: FastifyReply): FastifyReply => {
  const isRemoved = error instanceof ApiError && error.code === 'file_removed';
  if (!isRemoved || !reply.request.headers.accept?.startsWith('text/html')) throw error;
  const language = browserLanguageOf(reply.request);
  const t = translator(privacyText, language);
  return sendReceiverPage(reply.status(ERRORS.file_removed.status), {
    locale: LOCALES[language],
    title: t('removed'),
    hint: t('removedHint'),
    emblem: { tone: 'neutral', path: GLYPHS.dash },
  });
};
