import { createContext, useContext } from 'react';
import type { Session, SessionState } from '../session/session.service';
import type { Workspace } from '../session/workspace';
import type { Device } from './device-views.interface';

export interface AppValue extends SessionState {
  device: Device;
  session: Session;
}

export const AppContext = createContext<AppValue | null>(null);

export const useApp = (): AppValue => {
  const app = useContext(AppContext);
  if (!app) throw new Error('useApp needs <App> above it');
  return app;
};

export const useWorkspace = (): Workspace => {
  const { workspace } = useApp();
  if (!workspace) throw new Error('useWorkspace needs a signed-in driver');
  return workspace;
};
