import { browserDeviceServices } from '../../web/browserDeviceServices';
import { startApp } from '../../web/startApp';
import { keychainStandIn } from './keychainStandIn';
import { notificationsStandIn } from './notificationsStandIn';

startApp({
  ...browserDeviceServices,
  tokenStorage: keychainStandIn,
  notifications: notificationsStandIn,
});
