export { WorkListScreen } from './screens/WorkListScreen';
