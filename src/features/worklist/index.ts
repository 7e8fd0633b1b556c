export { OwnWorkScreen } from './screens/OwnWorkScreen';
export { RefusedWorkScreen } from './screens/RefusedWorkScreen';
export { WorkListScreen } from './screens/WorkListScreen';
