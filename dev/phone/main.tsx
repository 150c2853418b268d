import { createRoot } from 'react-dom/client';
import { AppRegistry } from 'react-native';
import { App } from '../../App';
import { launchSession } from '../../src/launch';
import { createBrowserDevice } from './browser-device';
import { Panel } from './panel/panel.component';
import { controls, type Controls } from './stand-ins/controls';
import { transport } from './stand-ins/network';

declare global {
  interface Window {
    /** The panel's switches, for browser tests and the console. */
    phoneControls: Controls;
  }
}

const device = createBrowserDevice(() => session.getState().workspace);
const session = launchSession(device, { transport });
window.phoneControls = controls;

AppRegistry.registerComponent('Haulnote', () => App);
AppRegistry.runApplication('Haulnote', {
  rootTag: document.getElementById('phone'),
  initialProps: { device, session },
});
createRoot(document.getElementById('panel') as HTMLElement).render(<Panel />);
