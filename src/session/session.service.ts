import { login, logout } from '@haulnote/contract/auth/auth.route';
import type { Credentials } from '@haulnote/contract/auth/auth.schema';
import type { ReplyOf } from '@haulnote/contract/core/route';
import {
  acceptInvitation,
  type InvitationAnswer,
} from '@haulnote/contract/invitations/own-invitation.route';
import { followRegionOf } from '@haulnote/presentation/text/format';
import { i18n, pickLanguage } from '@haulnote/presentation/text/translate';
import { Mutex } from 'async-mutex';
import { v4 as uuid } from 'uuid';
import { ignore } from '../core/async.util';
import { systemClock, type Clock } from '../core/clock';
import type { DeviceServices, Unsubscribe } from '../core/device.interface';
import { callServer, type ServerConnection } from '../core/http.client';
import { createTokenKeeper, type TokenKeeper } from '../core/tokens.service';
import { networkTransport, type Transport } from '../core/transport';
import {
  DEFAULT_PREFERENCES,
  readPreferences,
  writePreferences,
  type Preferences,
} from './preferences.repository';
import { createSignInRepository, type SignIn } from './sign-in.repository';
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
  /** Signs in at the invitation's server, which becomes the phone's. */
  acceptInvitation(serverUrl: string, answer: InvitationAnswer): Promise<void>;
  /** Keeps the driver's unsynced work, and clears their tokens and synced data. */
  signOut(): Promise<void>;
  setPreferences(changes: Partial<Preferences>): Promise<void>;
  /** The way to a server; to the chosen one if none is named. */
  connectionTo(serverUrl?: string): ServerConnection;
}

export interface SessionParts {
  device: DeviceServices;
  features: readonly Feature[];
  clock?: Clock;
  transport?: Transport;
}

export const createSession = ({
  device,
  features,
  clock = systemClock,
  transport = networkTransport,
}: SessionParts): Session => {
  const { secrets, storage, facts, online } = device;
  const signIns = createSignInRepository(device);
  const listeners = new Set<() => void>();
  const turn = new Mutex();
  let state: SessionState = {
    phase: 'launching',
    workspace: null,
    preferences: DEFAULT_PREFERENCES,
  };
  let active: { tokens: TokenKeeper; connection: ServerConnection } | null = null;
  let isSignInLost = false;
  followRegionOf(facts.languageTags[0]);

  const update = (changes: Partial<SessionState>): void => {
    state = { ...state, ...changes };
    const language = state.preferences.language ?? pickLanguage(facts.languageTags);
    if (language !== i18n.language) i18n.changeLanguage(language);
    listeners.forEach(listener => listener());
  };

  const storePreferences = async (changes: Partial<Preferences>): Promise<void> => {
    const preferences = { ...state.preferences, ...changes };
    await writePreferences(storage, preferences);
    update({ preferences });
  };

  const setPreferences: Session['setPreferences'] = changes =>
    turn.runExclusive(() => storePreferences(changes));

  const connectionTo: Session['connectionTo'] = (
    serverUrl = state.preferences.serverUrl ?? facts.defaultServerUrl,
  ) => ({ serverUrl, transport, online });

  const leave = async (phase: 'signed_out' | 'expired'): Promise<void> => {
    active = null;
    await state.workspace?.close({ forgetSynced: phase === 'signed_out' });
    update({ phase, workspace: null });
  };

  const enter = async (signIn: SignIn): Promise<void> => {
    const connection = connectionTo(signIn.serverUrl);
    // A late answer to an earlier sign-in must not touch the present one.
    const ifStillActive = (act: () => Promise<void>): Promise<void> =>
      turn.runExclusive(() => (active?.tokens === tokens ? act() : undefined)).catch(ignore);
    const tokens: TokenKeeper = createTokenKeeper(connection, signIn.tokens, {
      onRenewed: renewed => ifStillActive(() => signIns.write({ ...signIn, tokens: renewed })),
      onExpired: () => ifStillActive(() => leave('expired').then(secrets.clear)),
    });
    const workspace = await openWorkspace({
      driverId: signIn.driverId,
      device,
      clock,
      connection,
      tokens,
      features,
    });
    active = { tokens, connection };
    update({ phase: 'signed_in', workspace });
  };

  const showUnreadable = (error: unknown): void => {
    device.reportCrash({ kind: 'storage_failed', code: 'read', error });
    update({ phase: 'unreadable' });
  };

  const signInAt = (
    serverUrl: string,
    ask: (connection: ServerConnection, deviceKey: string) => Promise<ReplyOf<typeof login>>,
  ): Promise<void> =>
    turn.runExclusive(async () => {
      if (active) return;
      const { deviceKey = uuid() } = state.preferences;
      const { driver, ...tokens } = await ask(connectionTo(serverUrl), deviceKey);
      const signIn: SignIn = { driverId: driver.id, serverUrl, tokens };
      const isChosenServer = serverUrl === connectionTo().serverUrl;
      await storePreferences(isChosenServer ? { deviceKey } : { deviceKey, serverUrl });
      await signIns.write(signIn);
      isSignInLost = false;
      await enter(signIn).catch(showUnreadable);
    });

  const restore = async (): Promise<void> => {
    if (state.phase !== 'launching' && state.phase !== 'unreadable' && !isSignInLost) return;
    const preferences = await readPreferences(storage);
    update({ preferences: preferences ?? DEFAULT_PREFERENCES });
    const signIn = await signIns.read({ isFreshInstall: !preferences });
    isSignInLost = signIn === 'lost';
    if (signIn === 'lost') update({ phase: 'expired' });
    else if (signIn) await enter(signIn);
    else update({ phase: 'signed_out' });
  };

  const launch = (): Promise<void> => turn.runExclusive(() => restore().catch(showUnreadable));
  // A Keystore's fault may pass, and a driver with no signal cannot sign in again.
  device.foreground.subscribe(isForeground => isForeground && isSignInLost && launch());

  return {
    connectionTo,
    launch,
    setPreferences,
    getState: () => state,
    subscribe: listener => {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },

    signIn: credentials =>
      signInAt(connectionTo().serverUrl, (connection, deviceKey) =>
        callServer(connection, login, { body: { ...credentials, deviceKey } }),
      ),

    acceptInvitation: async (serverUrl, answer) => {
      await signInAt(serverUrl, (connection, deviceKey) =>
        callServer(connection, acceptInvitation, { body: { ...answer, deviceKey } }),
      );
      await setPreferences({ phoneKey: undefined }).catch(ignore);
    },

    signOut: () =>
      turn.runExclusive(async () => {
        if (!active) return;
        await secrets.clear();
        callServer(active.connection, logout, {
          body: { refreshToken: active.tokens.current().refreshToken },
        }).catch(ignore);
        await leave('signed_out');
      }),
  };
};
