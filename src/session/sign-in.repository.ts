import type { Tokens } from '@haulnote/contract/auth/auth.schema';
import type { DeviceServices } from '../core/device.interface';

/** Tokens are kept with their server's address, so that they are never sent to another. */
export interface SignIn {
  driverId: string;
  serverUrl: string;
  tokens: Tokens;
}

/** Neither rejects: a broken Keystore must not stand between a driver and their unsent work. */
interface SignInRepository {
  read(options: { isFreshInstall: boolean }): Promise<SignIn | 'lost' | null>;
  /** If it cannot be stored, the sign-in lasts until the app ends. */
  write(signIn: SignIn): Promise<void>;
}

export const createSignInRepository = ({
  secrets,
  reportCrash,
}: DeviceServices): SignInRepository => {
  const report = (error: unknown): void =>
    reportCrash({ kind: 'storage_failed', code: 'keystore', error });

  return {
    read: async ({ isFreshInstall }) => {
      try {
        // iOS keeps the Keychain when an app is deleted.
        if (isFreshInstall) await secrets.clear();
        const stored = await secrets.read();
        return stored ? JSON.parse(stored) : null;
      } catch (error) {
        report(error);
        return isFreshInstall ? null : 'lost';
      }
    },

    write: signIn => {
      const write = (): Promise<void> => secrets.write(JSON.stringify(signIn));
      // Clearing drops the key too, which may be what is broken.
      return write()
        .catch(() => secrets.clear().then(write))
        .catch(report);
    },
  };
};
