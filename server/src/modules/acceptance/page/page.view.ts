import type { FastifyReply } from 'fastify';
import { sendReceiverPage } from '../../messaging';
import type { PageView } from './page.view-model';

const DETAILS = `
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
    {{/delivery}}`;

const FOOTER = `
  {{#question}}
  <form method="post">
    <p>{{final}}</p>
    <button name="answer" value="declined">{{decline}}</button>
    <button name="answer" value="accepted">{{accept}}</button>
  </form>
  {{/question}}`;

export const sendPage = (reply: FastifyReply, view: PageView): FastifyReply =>
  sendReceiverPage(reply, view, { details: DETAILS, footer: FOOTER });
