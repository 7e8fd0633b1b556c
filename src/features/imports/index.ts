export { ImportDetailScreen } from './screens/ImportDetailScreen';
export { ImportScreen } from './screens/ImportScreen';
