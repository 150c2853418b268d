export const INVITATION_DAYS = 7;

export const INVITATIONS_AT_ONCE = 500;

/** Crockford's base 32, which leaves out the letters that look like digits. */
export const CODE_ALPHABET = '0123456789ABCDEFGHJKMNPQRSTVWXYZ';
export const CODE_LENGTH = 12;

const LONGEST_MESSAGE = 1000;

const SEPARATORS = '[\\s\\u2010-\\u2015-]*';
const CODE = `((?:${SEPARATORS}[0-9a-z]){${CODE_LENGTH}})`;
const HOST = '((?:[\\w.-]+|\\[[0-9a-f:]+\\])(?::\\d+)?)';
const CODE_ALONE = new RegExp(`^${CODE}[\\s.]*$`, 'i');
const LINK = new RegExp(`(https?://)?${HOST}/[il1]/${CODE}(?![0-9a-z])`);

/** A code as it is stored, from one as it was typed. */
export const readCode = (typed: string): string | null =>
  CODE_ALONE.test(typed)
    ? typed.toUpperCase().replace(/\W/g, '').replace(/O/g, '0').replace(/[IL]/g, '1')
    : null;

export const writeCode = (code: string): string => code.replace(/(.{4})(?=.)/g, '$1-');

/** No central service could find a code's server, so the link carries both. */
export const invitationLinkOf = (serverUrl: string, code: string): string =>
  `${serverUrl.replace(/\/$/, '')}/i/${writeCode(code)}`;

export interface TypedInvitation {
  /** Null for a code alone, which serves a phone that already knows its server. */
  serverUrl: string | null;
  code: string;
}

/** Reads a link that was scanned, typed or pasted with its whole message, or a code alone. */
export const readInvitation = (typed: string): TypedInvitation | null => {
  // A keyboard may put a space after each dot.
  const text = typed
    .slice(0, LONGEST_MESSAGE)
    .toLowerCase()
    .replace(/\s*([./:])\s*/g, '$1');
  const [, scheme = 'https://', host, typedCode = text] = LINK.exec(text) ?? [];
  const code = readCode(typedCode);
  return code ? { serverUrl: host ? scheme + host : null, code } : null;
};
