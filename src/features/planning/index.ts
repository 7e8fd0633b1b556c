export { PlanningScreen } from './screens/PlanningScreen';
