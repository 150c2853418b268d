import { useSyncExternalStore, type ReactNode } from 'react';
import { controls, POSITIONS } from '../stand-ins/controls';
import { sendTestPush, tapNotification } from '../stand-ins/notifications';
import { SentMessages } from './sent-messages.component';

const TOGGLES = [
  ['isOffline', 'Offline'],
  ['isInBackground', 'App in background'],
  ['isStorageFull', 'Storage full'],
] as const;

const PERMISSION_STATES = { askable: 'Not asked', granted: 'Allowed', blocked: 'Denied' };

const CHOICES = [
  ['position', 'Position', POSITIONS],
  ['location', 'Location permission', PERMISSION_STATES],
  ['camera', 'Camera permission', PERMISSION_STATES],
  ['notifications', 'Notification permission', PERMISSION_STATES],
] as const;

// The app shows no notification while the driver is looking at it.
const pushInBackground = (): void => {
  controls.set({ isInBackground: true });
  sendTestPush();
};

export const Panel = (): ReactNode => {
  const state = useSyncExternalStore(controls.subscribe, controls.get);
  return (
    <>
      <section>
        <h2>Phone</h2>
        {TOGGLES.map(([name, label]) => (
          <label key={name}>
            {label}
            <input
              type="checkbox"
              checked={state[name]}
              onChange={({ target }) => controls.set({ [name]: target.checked })}
            />
          </label>
        ))}
        {CHOICES.map(([name, label, options]) => (
          <label key={name}>
            {label}
            <select
              value={String(state[name])}
              onChange={({ target }) => controls.set({ [name]: target.value })}
            >
              {Object.entries(options).map(([value, text]) => (
                <option key={value} value={value}>
                  {text}
                </option>
              ))}
            </select>
          </label>
        ))}
        <button onClick={() => window.location.reload()}>Restart the app</button>
      </section>
      <section>
        <h2>Notifications</h2>
        {state.keepAliveNotice && <p>{state.keepAliveNotice}</p>}
        {state.trackingNotice && <p>{state.trackingNotice}</p>}
        {state.shown.map(notification => (
          <button key={notification.id} onClick={() => tapNotification(notification)}>
            <b>{notification.title}</b> {notification.body}
          </button>
        ))}
        {state.scheduled.map(({ id, title, at = 0 }) => (
          <p key={id}>
            At {new Date(at).toLocaleTimeString()}: {title}
          </p>
        ))}
        <button onClick={pushInBackground}>Send a test push</button>
      </section>
      <SentMessages />
    </>
  );
};
