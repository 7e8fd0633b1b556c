export { StatisticsScreen } from './screens/StatisticsScreen';
