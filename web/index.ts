import './configureZod';
import { browserDeviceServices } from './browserDeviceServices';
import { startApp } from './startApp';

startApp(browserDeviceServices);
