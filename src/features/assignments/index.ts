export { isFinished, isUnfinished } from './assignmentStatus';
export { AssignmentRow } from './components/AssignmentRow';
export { AssignmentDetailScreen } from './screens/AssignmentDetailScreen';
export { AssignmentEditorScreen } from './screens/AssignmentEditorScreen';
export { OccurrenceEditorScreen } from './screens/OccurrenceEditorScreen';
