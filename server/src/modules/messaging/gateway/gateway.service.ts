import { parseEnvironment, type Environment } from '../../../core/settings';
import { HttpSettings, LinkSettings, SmtpSettings } from './gateway.schema';
import { SendFailure, type Sender } from './sender.interface';
import { httpSender, smtpSender } from './senders.service';

export interface Gateway {
  send: Sender;
  publicUrl: string;
}

export const hasGateway = ({ SMS_GATEWAY_URL, SMTP_URL }: Environment): boolean =>
  Boolean(SMS_GATEWAY_URL || SMTP_URL);

/**
 * A missing link does more harm than a second copy. The repeat is word for word, because a gateway
 * that knows idempotency keys refuses a key that comes back with other content.
 */
const repeatingOnceIfUnknown =
  (send: Sender): Sender =>
  message =>
    send(message).catch(error => {
      if (!(error instanceof SendFailure && error.outcome === 'unknown')) throw error;
      // Whatever stops the repeat, the first copy may still have gone out.
      return send(message).catch(() => Promise.reject(error));
    });

/** The way out for messages that the settings describe, if any. Throws if they are wrong. */
export const gatewayOf = (environment: Environment): Gateway | null =>
  hasGateway(environment)
    ? {
        send: repeatingOnceIfUnknown(
          environment.SMTP_URL
            ? smtpSender(parseEnvironment(SmtpSettings, environment))
            : httpSender(parseEnvironment(HttpSettings, environment)),
        ),
        publicUrl: parseEnvironment(LinkSettings, environment).PUBLIC_URL,
      }
    : null;
