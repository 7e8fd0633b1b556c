export { AbsenceEditorScreen } from './screens/AbsenceEditorScreen';
export { AbsencesScreen } from './screens/AbsencesScreen';
export { OverdueListScreen } from './screens/OverdueListScreen';
export { PlanningScreen } from './screens/PlanningScreen';
export { ReplanListScreen } from './screens/ReplanListScreen';
export { RouteOrderScreen } from './screens/RouteOrderScreen';
