export { isFinished, isUnfinished } from './assignmentStatus';
export { AssignmentRow } from './components/AssignmentRow';
export { AssignmentEditorScreen } from './screens/AssignmentEditorScreen';
