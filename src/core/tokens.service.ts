import { refresh } from '@haulnote/contract/auth/auth.route';
import type { Tokens } from '@haulnote/contract/auth/auth.schema';
import { asFailure, Failure } from './failure';
import { callServer, type ServerConnection } from './http.client';

export interface TokenKeeper {
  current(): Tokens;
  /** Replaces a token that the server refused. All callers share one request, and all are settled. */
  renew(refusedToken: string): Promise<void>;
}

interface TokenEvents {
  onRenewed(tokens: Tokens): Promise<void>;
  onExpired(): void;
}

export const createTokenKeeper = (
  connection: ServerConnection,
  first: Tokens,
  { onRenewed, onExpired }: TokenEvents,
): TokenKeeper => {
  let tokens = first;
  let renewal: Promise<void> | null = null;

  const requestTokens = async (): Promise<void> => {
    try {
      tokens = await callServer(connection, refresh, {
        body: { refreshToken: tokens.refreshToken },
      });
    } catch (error) {
      const failure = asFailure(error);
      // A refused refresh says nothing about the record whose request is waiting on it.
      if (failure.status !== 401)
        throw failure.kind === 'rejected' ? new Failure('outage') : failure;
      onExpired();
      throw new Failure('signed_out');
    }
    await onRenewed(tokens);
  };

  return {
    current: () => tokens,
    renew: async refusedToken => {
      if (refusedToken !== tokens.token) return;
      renewal ??= requestTokens().finally(() => {
        renewal = null;
      });
      await renewal;
    },
  };
};
