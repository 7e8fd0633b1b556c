import { getStateFromPath, type LinkingOptions } from '@react-navigation/native';
import type { Role } from '../src/services/api';
import type { RootStackParamList } from '../src/shared/navigation/routes';

type ScreenName = Exclude<keyof RootStackParamList, 'AdminHome' | 'EmployeeHome'>;

/** The address of each screen under /app/. Params that a path does not name go in the query. */
const SCREEN_PATHS: Record<ScreenName, string> = {
  SignIn: 'sign-in',

  AssignmentEditor: 'plan',
  AssignmentDetail: 'assignments/:assignmentId',
  OccurrenceEditor: 'assignments/:assignmentId/edit',
  OverdueList: 'planning/overdue',
  ReplanList: 'planning/replan',
  RouteOrder: 'planning/route/:date',
  Absences: 'absences',
  AbsenceEditor: 'absences/edit',
  WorkList: 'work-list',
  RefusedWork: 'planning/refused-work',

  RelationDetail: 'relations/:relationId',
  RelationEditor: 'relations/edit',
  ClientCustomers: 'relations/:relationId/customers',
  ObjectEditor: 'relations/:relationId/object',
  ObjectHistory: 'objects/:objectId/visits',
  OrderEditor: 'objects/:objectId/order',
  Import: 'import',
  ImportDetail: 'import/:importId',

  InvoiceBuilder: 'invoices/new',
  InvoiceDetail: 'invoices/:invoiceId',
  InvoicePdf: 'invoices/:invoiceId/pdf',
  InvoiceSend: 'invoices/:invoiceId/send',
  InvoiceBatch: 'invoices/batch',
  InvoiceBatchResult: 'invoices/batch/:batchId',
  PaymentReminderTemplate: 'invoices/reminder-text',

  Statistics: 'statistics',
  Accounting: 'accounting',
  LedgerCodes: 'accounting/ledger-codes',
  CompanySettings: 'company',
  SampleInvoice: 'company/sample-invoice/:layout',
  Employees: 'employees',
  EmployeeEditor: 'employees/edit',
  Categories: 'categories',
  CategoryEditor: 'categories/edit',
  Profile: 'profile',
  Password: 'profile/password',
  MessageSettings: 'messages',
  MessageLog: 'messages/log',
};

const RELATION_TAB_PATHS = {
  Contact: 'contact',
  Objects: 'objects',
  RelationInvoices: 'invoices',
  RelationPayments: 'payments',
};
const ADMIN_TAB_PATHS = {
  Planning: 'planning',
  Relations: 'relations',
  Invoices: 'invoices',
  More: 'more',
};
const EMPLOYEE_TAB_PATHS = { Today: 'today', Week: 'week', More: 'more' };

/** Returns the tab whose list belongs beside, and behind, the screen at path. */
function findAdminTab(path: string): keyof typeof ADMIN_TAB_PATHS {
  const section = path.split(/[/?]/)[2];
  if (['plan', 'planning', 'assignments', 'absences'].includes(section)) {
    return 'Planning';
  }
  if (['relations', 'objects', 'import'].includes(section)) {
    return 'Relations';
  }
  return section === 'invoices' ? 'Invoices' : 'More';
}

export function buildLinking(role: Role | undefined): LinkingOptions<RootStackParamList> {
  const isEmployee = role === 'employee';
  const homeName = isEmployee ? 'EmployeeHome' : 'AdminHome';
  return {
    prefixes: [],
    config: {
      path: 'app',
      screens: {
        ...SCREEN_PATHS,
        RelationDetail: { path: SCREEN_PATHS.RelationDetail, screens: RELATION_TAB_PATHS } as never,
        [homeName]: { screens: isEmployee ? EMPLOYEE_TAB_PATHS : ADMIN_TAB_PATHS },
      },
    },
    // After a reload the home stays behind the screen, so that its back button has a destination.
    getStateFromPath(path, options) {
      const state = getStateFromPath(path, options);
      const route = state?.routes[0];
      if (!route || route.name === homeName || route.name === 'SignIn') {
        return state;
      }
      const homeRoute = {
        name: homeName,
        state: { routes: [{ name: isEmployee ? 'More' : findAdminTab(path) }] },
      };
      return { index: 1, routes: [homeRoute, { ...route, params: route.params ?? {} }] };
    },
  };
}
