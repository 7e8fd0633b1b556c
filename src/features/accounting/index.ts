export { AccountingScreen } from './screens/AccountingScreen';
export { LedgerCodesScreen } from './screens/LedgerCodesScreen';
