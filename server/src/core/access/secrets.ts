import { createHash, randomBytes } from 'node:crypto';
import { hash, verify } from '@node-rs/argon2';

export const newToken = (): string => randomBytes(32).toString('base64url');

/** Tokens are stored only as this, so that a copy of the database signs nobody in. */
export const digest = (value: string): string =>
  createHash('sha256').update(value).digest('base64url');

export const hashPassword = (password: string): Promise<string> => hash(password);

let decoy: Promise<string> | undefined;

/** Takes as long for an unknown account, or one with no password, as for any other. */
export const isRightPassword = async (
  passwordHash: string | null | undefined,
  password: string,
): Promise<boolean> => verify(passwordHash ?? (await (decoy ??= hash(newToken()))), password);
