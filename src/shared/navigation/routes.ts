import type { NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';

export type AdminTabParamList = {
  Planning: { date?: string } | undefined;
  Relations: undefined;
  Invoices: undefined;
  More: undefined;
};

export type EmployeeTabParamList = {
  Today: undefined;
  Week: undefined;
  More: undefined;
};

export type RelationTabParamList = {
  Contact: undefined;
  Objects: undefined;
  RelationInvoices: undefined;
  RelationPayments: undefined;
};

/** Params are strings only, so that every screen can have an address. */
export type RootStackParamList = {
  SignIn: undefined;
  AdminHome: NavigatorScreenParams<AdminTabParamList> | undefined;
  EmployeeHome: NavigatorScreenParams<EmployeeTabParamList> | undefined;

  // Assignments
  AssignmentEditor: { relationId?: string; objectId?: string; date?: string; seriesId?: string };
  AssignmentDetail: { assignmentId: string };
  OccurrenceEditor: { assignmentId: string };

  // Planning
  OverdueList: undefined;
  ReplanList: undefined;
  Absences: { employeeId?: string; movingAbsenceId?: string };
  AbsenceEditor: { absenceId?: string; employeeId?: string; date?: string };
  RouteOrder: { date: string; employeeId?: string };

  // Work list
  WorkList: undefined;
  RefusedWork: undefined;

  // Relations and import
  RelationDetail: { relationId: string };
  RelationEditor: { relationId?: string; parentClientId?: string };
  ClientCustomers: { relationId: string };
  ObjectHistory: { objectId: string };
  ObjectEditor: { relationId: string; objectId?: string };
  OrderEditor: { objectId: string; orderId?: string };
  Import: undefined;
  ImportDetail: { importId: string };

  // Invoices
  InvoiceBuilder: { relationId?: string };
  InvoiceDetail: { invoiceId: string };
  InvoicePdf: { invoiceId: string };
  InvoiceSend: { invoiceId: string };
  InvoiceBatch: undefined;
  InvoiceBatchResult: { batchId: string };
  PaymentReminderTemplate: undefined;

  // Statistics
  Statistics: undefined;

  // Accounting
  Accounting: undefined;
  LedgerCodes: undefined;

  // Settings
  CompanySettings: undefined;
  SampleInvoice: { layout: 'windowCleaning' | 'cleaningCompany' };
  Employees: undefined;
  EmployeeEditor: { userId?: string };
  Categories: undefined;
  CategoryEditor: { categoryId?: string };
  Profile: undefined;
  Password: undefined;

  // Messages
  MessageSettings: undefined;
  MessageLog: { relationId?: string; assignmentId?: string };
};

export type ScreenProps<Name extends keyof RootStackParamList> = NativeStackScreenProps<
  RootStackParamList,
  Name
>;

declare global {
  namespace ReactNavigation {
    interface RootParamList extends RootStackParamList {}
  }
}
