import { createHash } from 'node:crypto';
import type { FastifyReply } from 'fastify';
import Mustache from 'mustache';
import { PAGE_STYLE } from './page.style';
import type { PageView } from './page.view-model';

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
    {{#delivery}}
    <section>
      <div class="row"><h2>{{customer}}</h2><span class="pill {{tone}}">{{outcome}}</span></div>
      <p>{{address}}</p>
      {{#facts}}<dl class="row"><dt>{{label}}</dt><dd>{{value}}</dd></dl>{{/facts}}
    </section>
    {{#invoices}}
    <section>
      <div class="row"><h2>{{name}}</h2>{{#result}}<span class="pill {{tone}}">{{outcome}}</span>{{/result}}</div>
      {{#result.occurrence}}<p>{{.}}</p>{{/result.occurrence}}
      {{#items}}<dl class="row"><dt>{{description}}</dt><dd{{#isShort}} class="short"{{/isShort}}>{{quantity}}</dd></dl>{{/items}}
    </section>
    {{/invoices}}
    {{/delivery}}
  </main>
  {{#question}}
  <form method="post">
    <p>{{final}}</p>
    <button name="answer" value="declined">{{decline}}</button>
    <button name="answer" value="accepted">{{accept}}</button>
  </form>
  {{/question}}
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

export const sendPage = (reply: FastifyReply, view: PageView): FastifyReply =>
  reply.headers(HEADERS).send(Mustache.render(TEMPLATE, view));
