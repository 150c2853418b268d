import { pbkdf2, randomInt } from 'node:crypto';
import { promisify } from 'node:util';
import { CODE_ALPHABET, CODE_LENGTH } from '@haulnote/contract/invitations/invitation.rule';

// A code is short enough to type, so a plain hash of it could be searched for in a copy of the database.
const HASH_ROUNDS = 4096;

export const newCode = (): string =>
  Array.from({ length: CODE_LENGTH }, () => CODE_ALPHABET[randomInt(CODE_ALPHABET.length)]).join(
    '',
  );

export const hashCode = async (code: string): Promise<string> =>
  (await promisify(pbkdf2)(code, 'invitation', HASH_ROUNDS, 32, 'sha256')).toString('base64url');
