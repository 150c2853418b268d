import { parseEnvironment, type Environment } from '../../../core/settings';
import { HttpSettings, LinkSettings, SmtpSettings } from './gateway.schema';
import type { Sender } from './sender.interface';
import { httpSender, smtpSender } from './senders.service';

export interface Gateway {
  send: Sender;
  publicUrl: string;
}

export const hasGateway = ({ SMS_GATEWAY_URL, SMTP_URL }: Environment): boolean =>
  Boolean(SMS_GATEWAY_URL || SMTP_URL);

/** The way out for messages that the settings describe, if any. Throws if they are wrong. */
export const gatewayOf = (environment: Environment): Gateway | null =>
  hasGateway(environment)
    ? {
        send: environment.SMTP_URL
          ? smtpSender(parseEnvironment(SmtpSettings, environment))
          : httpSender(parseEnvironment(HttpSettings, environment)),
        publicUrl: parseEnvironment(LinkSettings, environment).PUBLIC_URL,
      }
    : null;
