import { login, logout } from '@haulnote/contract/auth/auth.route';
import type { Credentials, Tokens } from '@haulnote/contract/auth/auth.schema';
import { i18n, pickLanguage } from '@haulnote/presentation/text/translate';
import { Mutex } from 'async-mutex';
import { ignore } from '../core/async.util';
import { systemClock, type Clock } from '../core/clock';
import type { DeviceServices, Unsubscribe } from '../core/device.interface';
import { callServer, type Line } from '../core/http.client';
import { createTokenKeeper, type TokenKeeper } from '../core/tokens.service';
import { networkTransport, type Transport } from '../core/transport';
import {
  DEFAULT_PREFERENCES,
  readPreferences,
  writePreferences,
  type Preferences,
} from './preferences.repository';
import { openWorkspace, type Feature, type OpenWorkspace } from './workspace';

export interface SessionState {
  /** `unreadable`: stored work could not be read, and waits untouched for another try. */
  phase: 'launching' | 'unreadable' | 'signed_out' | 'expired' | 'signed_in';
  workspace: OpenWorkspace | null;
  preferences: Preferences;
}

/** Who is signed in. It lives outside React, so that a background task can sync with no screen. */
export interface Session {
  getState(): SessionState;
  subscribe(listener: () => void): Unsubscribe;
  /** Picks up the stored sign-in, if there is one. Safe to call again. */
  launch(): Promise<void>;
  signIn(credentials: Credentials): Promise<void>;
  /** Keeps the driver's unsynced work, and clears their tokens and synced data. */
  signOut(): Promise<void>;
  setPreferences(changes: Partial<Preferences>): Promise<void>;
  /** The way to a server; to the chosen one if none is named. */
  lineTo(serverUrl?: string): Line;
}

export interface SessionParts {
  device: DeviceServices;
  features: readonly Feature[];
  clock?: Clock;
  transport?: Transport;
}

/** Tokens are kept with their server's address, so that they are never sent to another. */
interface SignIn {
  driverId: string;
  serverUrl: string;
  tokens: Tokens;
}

export const createSession = ({
  device,
  features,
  clock = systemClock,
  transport = networkTransport,
}: SessionParts): Session => {
  const { secrets, storage, facts, online } = device;
  const listeners = new Set<() => void>();
  const turn = new Mutex();
  let state: SessionState = {
    phase: 'launching',
    workspace: null,
    preferences: DEFAULT_PREFERENCES,
  };
  let active: { tokens: TokenKeeper; line: Line } | null = null;

  const update = (changes: Partial<SessionState>): void => {
    state = { ...state, ...changes };
    const language = state.preferences.language ?? pickLanguage(facts.languageTags);
    if (language !== i18n.language) i18n.changeLanguage(language);
    listeners.forEach(listener => listener());
  };

  const lineTo: Session['lineTo'] = (
    serverUrl = state.preferences.serverUrl ?? facts.defaultServerUrl,
  ) => ({ serverUrl, transport, online });

  const leave = async (phase: 'signed_out' | 'expired'): Promise<void> => {
    active = null;
    await state.workspace?.close({ forgetSynced: phase === 'signed_out' });
    update({ phase, workspace: null });
  };

  const enter = async (signIn: SignIn): Promise<void> => {
    const line = lineTo(signIn.serverUrl);
    // A late answer to an earlier sign-in must not touch the present one.
    const ifStillActive = (act: () => Promise<void>): Promise<void> =>
      turn.runExclusive(() => (active?.tokens === tokens ? act() : undefined)).catch(ignore);
    const tokens: TokenKeeper = createTokenKeeper(line, signIn.tokens, {
      onRenewed: renewed =>
        ifStillActive(() => secrets.write(JSON.stringify({ ...signIn, tokens: renewed }))),
      onExpired: () => ifStillActive(() => leave('expired').then(secrets.clear)),
    });
    const workspace = await openWorkspace({
      driverId: signIn.driverId,
      device,
      clock,
      line,
      tokens,
      features,
    });
    active = { tokens, line };
    update({ phase: 'signed_in', workspace });
  };

  const showUnreadable = (error: unknown): void => {
    device.reportCrash({ kind: 'storage_failed', code: 'read', error });
    update({ phase: 'unreadable' });
  };

  const restore = async (): Promise<void> => {
    if (state.phase !== 'launching' && state.phase !== 'unreadable') return;
    const preferences = await readPreferences(storage);
    update({ preferences: preferences ?? DEFAULT_PREFERENCES });
    // iOS keeps the Keychain when an app is deleted.
    if (!preferences) await secrets.clear();
    const signIn = await secrets.read();
    if (signIn) await enter(JSON.parse(signIn));
    else update({ phase: 'signed_out' });
  };

  return {
    lineTo,
    getState: () => state,
    subscribe: listener => {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },

    launch: () => turn.runExclusive(() => restore().catch(showUnreadable)),

    signIn: credentials =>
      turn.runExclusive(async () => {
        if (active) return;
        const line = lineTo();
        const { driver, ...tokens } = await callServer(line, login, { body: credentials });
        const signIn: SignIn = { driverId: driver.id, serverUrl: line.serverUrl, tokens };
        await writePreferences(storage, state.preferences);
        await secrets.write(JSON.stringify(signIn));
        await enter(signIn).catch(showUnreadable);
      }),

    signOut: () =>
      turn.runExclusive(async () => {
        if (!active) return;
        await secrets.clear();
        callServer(active.line, logout, {
          body: { refreshToken: active.tokens.current().refreshToken },
        }).catch(ignore);
        await leave('signed_out');
      }),

    setPreferences: changes =>
      turn.runExclusive(async () => {
        const preferences = { ...state.preferences, ...changes };
        await writePreferences(storage, preferences);
        update({ preferences });
      }),
  };
};
