import { createTransport } from 'nodemailer';
import type { HttpSettings, SmtpSettings } from './gateway.schema';
import {
  SEND_DEADLINE_MS,
  SendFailure,
  type FailureOutcome,
  type Sender,
  type TextMessage,
} from './sender.interface';

const fill = (template: string, { phone, text }: TextMessage): string => {
  const values = { phone, text, digits: phone.slice(1) };
  return template.replace(
    /\{(phone|digits|text)\}/g,
    (_, name: keyof typeof values) => values[name],
  );
};

const PASSING_REFUSALS = [408, 429];
const GATEWAY_TIMEOUT = 504;

const outcomeOfStatus = (status: number): FailureOutcome => {
  if (status === GATEWAY_TIMEOUT) return 'unknown';
  return status >= 500 || PASSING_REFUSALS.includes(status) ? 'postponed' : 'refused';
};

const CONNECTING = ['connect', 'getaddrinfo', 'ECONNREFUSED', 'EDNS', 'UND_ERR_CONNECT_TIMEOUT'];

/** With no answer, only a connection that never opened shows that nothing was sent. */
const outcomeOfSilence = ({ code, syscall }: NodeJS.ErrnoException): FailureOutcome =>
  CONNECTING.some(sign => sign === code || sign === syscall) ? 'postponed' : 'unknown';

export const httpSender =
  (settings: HttpSettings): Sender =>
  async message => {
    // Filled value by value, so that nothing in a message can change the body's shape.
    const json = JSON.stringify(settings.SMS_GATEWAY_BODY, (_, value) =>
      typeof value === 'string' ? fill(value, message) : value,
    );
    const isForm = settings.SMS_GATEWAY_FORMAT === 'form';
    const { ok, status, body } = await fetch(settings.SMS_GATEWAY_URL, {
      method: 'POST',
      headers: { 'idempotency-key': message.id, ...settings.SMS_GATEWAY_HEADERS },
      body: isForm
        ? new URLSearchParams(JSON.parse(json))
        : new Blob([json], { type: 'application/json' }),
      redirect: 'manual',
      signal: AbortSignal.timeout(SEND_DEADLINE_MS),
    }).catch(error => {
      throw new SendFailure(
        error.cause?.code ?? error.name,
        outcomeOfSilence(error.cause ?? error),
      );
    });
    await body?.cancel();
    if (!ok) throw new SendFailure(status, outcomeOfStatus(status));
  };

export const smtpSender =
  (settings: SmtpSettings): Sender =>
  async message => {
    await createTransport({
      url: settings.SMTP_URL,
      connectionTimeout: SEND_DEADLINE_MS,
      greetingTimeout: SEND_DEADLINE_MS,
      socketTimeout: SEND_DEADLINE_MS,
    })
      // No subject: such gateways put it in the SMS.
      .sendMail({
        from: settings.SMTP_FROM,
        to: fill(settings.SMTP_TO, message),
        messageId: `<${message.id}@${settings.SMTP_FROM.split('@')[1]}>`,
        text: message.text,
      })
      .catch(error => {
        throw error.responseCode
          ? new SendFailure(error.responseCode, error.responseCode >= 500 ? 'refused' : 'postponed')
          : new SendFailure(error.code, outcomeOfSilence(error));
      });
  };
