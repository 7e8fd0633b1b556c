export { InvoiceBuilderScreen } from './screens/InvoiceBuilderScreen';
export { InvoiceDetailScreen } from './screens/InvoiceDetailScreen';
export { InvoiceListScreen } from './screens/InvoiceListScreen';
