import { browserDeviceServices } from '../../web/browserDeviceServices';
import { startApp } from '../../web/startApp';
import { keychainStandIn } from './keychainStandIn';

startApp({ ...browserDeviceServices, tokenStorage: keychainStandIn });
