import { randomBytes } from 'node:crypto';

// 128 bits, in 22 characters, leave an SMS room for the carrier's name.
const TOKEN_BYTES = 16;

export const newLinkToken = (): string => randomBytes(TOKEN_BYTES).toString('base64url');
