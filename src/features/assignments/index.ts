export { isFinished, isUnfinished } from './assignmentStatus';
export { AssignmentRow } from './components/AssignmentRow';
export { FailedChannelsText } from './components/FailedChannelsText';
export { AssignmentDetailScreen } from './screens/AssignmentDetailScreen';
export { AssignmentEditorScreen } from './screens/AssignmentEditorScreen';
export { OccurrenceEditorScreen } from './screens/OccurrenceEditorScreen';
