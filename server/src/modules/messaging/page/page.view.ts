import { createHash } from 'node:crypto';
import type { Language } from '@haulnote/contract/core/language';
import { urlOf } from '@haulnote/contract/core/route';
import { showPrivacyNotice } from '@haulnote/contract/privacy/notice.route';
import type { Tone } from '@haulnote/presentation/look/palette';
import { privacyText } from '@haulnote/presentation/privacy/privacy.locales';
import { LOCALES } from '@haulnote/presentation/text/format';
import { pickLanguage, translator } from '@haulnote/presentation/text/translate';
import type { FastifyReply, FastifyRequest } from 'fastify';
import Mustache from 'mustache';
import { PAGE_STYLE } from './page.style';
import { unknownLinkText } from './unknown-link.locales';

/** What every page behind a link begins with. */
export interface ReceiverPage {
  locale: string;
  carrier?: string;
  title: string;
  hint: string;
  emblem: { tone: Tone; path: string } | null;
  privacy?: { href: string; label: string };
}

const RING = 'M12 3a9 9 0 1 0 .01 0';

export const GLYPHS = {
  tick: 'M5 13l4.5 4.5L19 7',
  cross: 'M6 6l12 12M18 6L6 18',
  clock: `${RING}M12 7v5l3 2`,
  swap: 'M4 8h15l-4-4M20 16H5l4 4',
  dash: `${RING}M8 12h8`,
  alert: `${RING}M12 8v5M12 16v.01`,
  box: 'M12 3l8 4.5v9L12 21l-8-4.5v-9zM4 7.5l8 4.5 8-4.5M12 12v9',
  truck:
    'M5 17H2V6h12v11H9M14 9h4l4 4v4h-3M14 17h1M5 17a2 2 0 1 0 4 0a2 2 0 1 0-4 0M15 17a2 2 0 1 0 4 0a2 2 0 1 0-4 0',
};

const TEMPLATE = `<!doctype html>
<html lang="{{locale}}">
<head>
  <meta charset="utf-8">
  <meta name="viewport" content="width=device-width, initial-scale=1">
  <meta name="color-scheme" content="only light">
  <meta name="format-detection" content="telephone=no">
  <title>{{title}}{{#carrier}} · {{.}}{{/carrier}}</title>
  <style>${PAGE_STYLE}</style>
</head>
<body>
  {{#carrier}}<header>{{.}}</header>{{/carrier}}
  <main>
    <div{{#emblem}} class="verdict"{{/emblem}}>
      {{#emblem}}<svg class="{{tone}}" viewBox="0 0 24 24" aria-hidden="true"><path d="{{path}}"/></svg>{{/emblem}}
      <h1>{{title}}</h1>
      <p>{{hint}}</p>
    </div>
    {{>details}}
    {{#privacy}}<p class="links"><a href="{{href}}">{{label}}</a></p>{{/privacy}}
  </main>
  {{>footer}}
</body>
</html>`;

const STYLE_HASH = createHash('sha256').update(PAGE_STYLE).digest('base64');

const HEADERS = {
  'content-type': 'text/html; charset=utf-8',
  'content-security-policy': `default-src 'none'; style-src 'sha256-${STYLE_HASH}'; form-action 'self'; base-uri 'none'; frame-ancestors 'none'`,
  // Keeps the token out of every referrer. `no-referrer` would also blank the form's Origin, which is checked.
  'referrer-policy': 'strict-origin',
  'x-robots-tag': 'noindex',
};

/** `parts` are Mustache templates, filled from the same view. */
export const sendReceiverPage = (
  reply: FastifyReply,
  view: ReceiverPage,
  parts?: { details: string; footer: string },
): FastifyReply => reply.headers(HEADERS).send(Mustache.render(TEMPLATE, view, parts));

export const privacyLinkOf = (company: string, language: Language): ReceiverPage['privacy'] => ({
  href: urlOf(showPrivacyNotice, { query: { company, language } }),
  label: translator(privacyText, language)('notice'),
});

export const browserLanguageOf = ({ headers }: FastifyRequest): Language =>
  pickLanguage(headers['accept-language']?.split(/[\s,;]+/) ?? []);

/** No company is known, so it speaks the browser's language. */
export const sendUnknownLinkPage = (reply: FastifyReply): FastifyReply => {
  const language = browserLanguageOf(reply.request);
  const t = translator(unknownLinkText, language);
  return sendReceiverPage(reply.status(404), {
    locale: LOCALES[language],
    title: t('title'),
    hint: t('hint'),
    emblem: { tone: 'occurrence', path: GLYPHS.alert },
  });
};
