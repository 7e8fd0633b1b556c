export { RelationHeader } from './components/RelationHeader';
export { RelationPickerSheet } from './components/RelationPickerSheet';
export { ObjectEditorScreen } from './screens/ObjectEditorScreen';
export { OrderEditorScreen } from './screens/OrderEditorScreen';
export { RelationContactTab } from './screens/RelationContactTab';
export { RelationEditorScreen } from './screens/RelationEditorScreen';
export { RelationListScreen } from './screens/RelationListScreen';
export { RelationObjectsTab } from './screens/RelationObjectsTab';
