import * as v from 'valibot';

/** A setting that must be there, and that has one explanation whatever is wrong with it. */
const matching = (pattern: RegExp, message: string): v.GenericSchema<string | undefined, string> =>
  v.optional(v.pipe(v.string(), v.regex(pattern, message)), '');

const address = (pattern: RegExp, message: string): v.GenericSchema<string | undefined, string> =>
  v.pipe(matching(pattern, message), v.url(message));

const BODY_HINT = 'must be a JSON object that holds {text}, and {phone} or {digits}';
const HEADERS_HINT = 'must be a JSON object such as {"Authorization": "Bearer …"}';

export const HttpSettings = v.object({
  SMS_GATEWAY_URL: address(
    /^https?:\/\/[^/@]+(\/|$)/,
    'must be an address such as https://sms.example.com/send, with any password in SMS_GATEWAY_HEADERS',
  ),
  SMS_GATEWAY_FORMAT: v.optional(v.picklist(['json', 'form'], 'must be json or form'), 'json'),
  SMS_GATEWAY_BODY: v.optional(
    v.pipe(
      v.string(),
      v.regex(/^\s*\{(?=.*\{text\}).*\{(phone|digits)\}/s, BODY_HINT),
      v.parseJson(undefined, BODY_HINT),
    ),
    '{"to": "{phone}", "text": "{text}"}',
  ),
  SMS_GATEWAY_HEADERS: v.optional(
    v.pipe(
      v.string(),
      v.parseJson(undefined, HEADERS_HINT),
      v.record(
        v.pipe(v.string(), v.regex(/^[\w-]+$/, HEADERS_HINT)),
        v.pipe(v.string(HEADERS_HINT), v.regex(/^[ -~]*$/, HEADERS_HINT)),
        HEADERS_HINT,
      ),
    ),
    '{}',
  ),
});
export type HttpSettings = v.InferOutput<typeof HttpSettings>;

export const SmtpSettings = v.object({
  SMTP_URL: address(
    /^smtps?:\/\/./,
    'must be an address such as smtps://user:password@mail.example.com',
  ),
  SMTP_FROM: matching(/^[^\s@<>]+@[\w.-]+$/, 'must be an address such as haulnote@example.com'),
  SMTP_TO: matching(
    /^\S*\{(phone|digits)\}\S*@[\w.-]+$/,
    'must be an address such as {digits}@sms.example.com',
  ),
  SMS_GATEWAY_URL: v.optional(v.never('cannot be set together with SMTP_URL')),
});
export type SmtpSettings = v.InferOutput<typeof SmtpSettings>;

export const LinkSettings = v.object({
  PUBLIC_URL: address(/^https?:/, 'must be set, since messages carry a link to it'),
});
