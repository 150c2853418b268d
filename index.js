import 'react-native-get-random-values';
import 'intl-pluralrules';
import { AppRegistry } from 'react-native';
import { App } from './App';
import { name } from './app.json';
import { createDevice } from './src/device/device';
import { launchSession } from './src/launch';

// Outside React, since the system also starts the app with no screen, for a background fetch.
const device = createDevice(() => session.launch());
const session = launchSession(device);

const Root = () => <App device={device} session={session} />;

AppRegistry.registerComponent(name, () => Root);
