import { AppRegistry } from 'react-native';
import { name as appName } from './app.json';
import { App } from './src/app/App';
import { createStore } from './src/app/store';
import { getApiUrl } from './src/config/apiUrl';
import { nativeDeviceServices } from './src/services/device/native';

const runtime = createStore({ device: nativeDeviceServices, apiUrl: getApiUrl() });

AppRegistry.registerComponent(appName, () => () => <App runtime={runtime} />);
