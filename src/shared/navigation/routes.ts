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
};

/** Params are strings only, so that every screen can have an address. */
export type RootStackParamList = {
  SignIn: undefined;
  AdminHome: NavigatorScreenParams<AdminTabParamList> | undefined;
  EmployeeHome: NavigatorScreenParams<EmployeeTabParamList> | undefined;

  // Planning
  AssignmentEditor: { relationId?: string; objectId?: string; date?: string };

  // Relations
  RelationDetail: { relationId: string };
  RelationEditor: { relationId?: string };
  ObjectEditor: { relationId: string; objectId?: string };
  OrderEditor: { objectId: string; orderId?: string };

  // Invoices
  InvoiceBuilder: { relationId?: string };
  InvoiceDetail: { invoiceId: string };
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
