import { useEffect, useState } from 'react';
import { ignore } from '../../core/async.util';
import type { PermissionName, PermissionState } from '../../core/device.interface';
import { useApp } from '../app.context';
import { commonText } from '../i18n/common.locales';
import { useText } from '../i18n/text.hook';
import type { Action } from '../ui/button.component';
import { useSignal } from './signal.hook';

export interface Permission {
  /** Null until the system has answered. */
  state: PermissionState | null;
  /** The driver has said no, as opposed to not having been asked. */
  isDenied: boolean;
  isMissing: boolean;
  /** Asks again or, after a permanent denial, opens Settings. Apple lets only its own prompt say "Allow". */
  remedy: Action;
  /** Shows the system's prompt if it still can. Gives whether the permission is granted. */
  request(): Promise<boolean>;
}

export const usePermission = (name: PermissionName): Permission => {
  const t = useText(commonText);
  const { device, session, preferences } = useApp();
  const [checked, setChecked] = useState<PermissionState | null>(null);
  const isForeground = useSignal(device.foreground);
  const answer = preferences.permissionAnswers[name];

  // The driver may have been to Settings, or answered on another screen.
  useEffect(() => {
    device.permissions.check(name).then(setChecked, ignore);
  }, [device, name, isForeground, answer]);

  const request = async (): Promise<boolean> => {
    const given = await device.permissions.request(name);
    setChecked(given);
    await session
      .setPreferences({
        permissionAnswers: { ...session.getState().preferences.permissionAnswers, [name]: given },
      })
      .catch(ignore);
    return given === 'granted';
  };

  // Android also says "blocked" of a prompt that was only dismissed. A truly blocked request is silent.
  const unblock = async (): Promise<unknown> =>
    (await request()) || device.permissions.openSettings();

  const state = checked === 'askable' && answer === 'blocked' ? 'blocked' : checked;
  return {
    state,
    isDenied: state === 'blocked' || (state === 'askable' && answer === 'askable'),
    isMissing: state === 'askable' || state === 'blocked',
    remedy:
      state === 'blocked'
        ? { label: t('openSettings'), onPress: unblock }
        : { label: t('continue'), onPress: request },
    request,
  };
};
