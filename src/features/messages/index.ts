export { MessageLogScreen } from './screens/MessageLogScreen';
export { MessageSettingsScreen } from './screens/MessageSettingsScreen';
