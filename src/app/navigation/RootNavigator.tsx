import { DefaultTheme, NavigationContainer, type Theme } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactElement } from 'react';
import { AccountingScreen, LedgerCodesScreen } from '../../features/accounting';
import {
  AssignmentDetailScreen,
  AssignmentEditorScreen,
  OccurrenceEditorScreen,
} from '../../features/assignments';
import { SignInScreen } from '../../features/auth';
import { ImportDetailScreen, ImportScreen } from '../../features/imports';
import {
  InvoiceBatchResultScreen,
  InvoiceBatchScreen,
  InvoiceBuilderScreen,
  InvoiceDetailScreen,
  InvoicePdfScreen,
  InvoiceSendScreen,
  PaymentReminderTemplateScreen,
} from '../../features/invoices';
import { MessageLogScreen, MessageSettingsScreen } from '../../features/messages';
import {
  AbsenceEditorScreen,
  AbsencesScreen,
  OverdueListScreen,
  ReplanListScreen,
  RouteOrderScreen,
} from '../../features/planning';
import {
  ClientCustomersScreen,
  ObjectEditorScreen,
  ObjectHistoryScreen,
  OrderEditorScreen,
  RelationEditorScreen,
} from '../../features/relations';
import { StatisticsScreen } from '../../features/statistics';
import {
  CategoryEditorScreen,
  CategoryListScreen,
  CompanySettingsScreen,
  EmployeeEditorScreen,
  EmployeeListScreen,
  PasswordScreen,
  ProfileScreen,
  SampleInvoiceScreen,
} from '../../features/settings';
import { OwnWorkScreen, RefusedWorkScreen } from '../../features/worklist';
import { useProfile } from '../../services/session';
import type { RootStackParamList } from '../../shared/navigation/routes';
import { colors } from '../../theme';
import { useSessionEffects } from '../useSessionEffects';
import { AdminTabs } from './AdminTabs';
import { EmployeeTabs } from './EmployeeTabs';
import { RelationTabs } from './RelationTabs';
import { WideFrame } from './WideFrame';

const Stack = createNativeStackNavigator<RootStackParamList>();

const theme: Theme = {
  ...DefaultTheme,
  colors: { ...DefaultTheme.colors, primary: colors.brand, background: colors.page },
};

export function RootNavigator(): ReactElement {
  useSessionEffects();
  const role = useProfile()?.role;

  return (
    <NavigationContainer theme={theme} documentTitle={{ formatter: () => 'Zeemplan' }}>
      <Stack.Navigator
        screenOptions={{ headerShown: false }}
        layout={({ state, children }) => <WideFrame state={state}>{children}</WideFrame>}
      >
        {role === undefined && <Stack.Screen name="SignIn" component={SignInScreen} />}
        {role === 'employee' && <Stack.Screen name="EmployeeHome" component={EmployeeTabs} />}
        {role === 'admin' && (
          <Stack.Group>
            <Stack.Screen name="AdminHome" component={AdminTabs} />
            {/* Assignments */}
            <Stack.Screen name="AssignmentEditor" component={AssignmentEditorScreen} />
            <Stack.Screen name="AssignmentDetail" component={AssignmentDetailScreen} />
            <Stack.Screen name="OccurrenceEditor" component={OccurrenceEditorScreen} />
            {/* Planning */}
            <Stack.Screen name="OverdueList" component={OverdueListScreen} />
            <Stack.Screen name="ReplanList" component={ReplanListScreen} />
            <Stack.Screen name="RouteOrder" component={RouteOrderScreen} />
            <Stack.Screen name="Absences" component={AbsencesScreen} />
            <Stack.Screen name="AbsenceEditor" component={AbsenceEditorScreen} />

            {/* Work list */}
            <Stack.Screen name="WorkList" component={OwnWorkScreen} />
            <Stack.Screen name="RefusedWork" component={RefusedWorkScreen} />
            {/* Relations and import */}
            <Stack.Screen name="RelationDetail" component={RelationTabs} />
            <Stack.Screen name="RelationEditor" component={RelationEditorScreen} />
            <Stack.Screen name="ObjectEditor" component={ObjectEditorScreen} />
            <Stack.Screen name="OrderEditor" component={OrderEditorScreen} />
            <Stack.Screen name="ClientCustomers" component={ClientCustomersScreen} />
            <Stack.Screen name="ObjectHistory" component={ObjectHistoryScreen} />
            <Stack.Screen name="Import" component={ImportScreen} />
            <Stack.Screen name="ImportDetail" component={ImportDetailScreen} />
            {/* Invoices */}
            <Stack.Screen name="InvoiceBuilder" component={InvoiceBuilderScreen} />
            <Stack.Screen name="InvoiceDetail" component={InvoiceDetailScreen} />
            <Stack.Screen name="InvoicePdf" component={InvoicePdfScreen} />
            <Stack.Screen name="InvoiceSend" component={InvoiceSendScreen} />
            <Stack.Screen name="InvoiceBatch" component={InvoiceBatchScreen} />
            <Stack.Screen name="InvoiceBatchResult" component={InvoiceBatchResultScreen} />
            <Stack.Screen
              name="PaymentReminderTemplate"
              component={PaymentReminderTemplateScreen}
            />
            {/* Statistics */}
            <Stack.Screen name="Statistics" component={StatisticsScreen} />
            {/* Accounting */}
            <Stack.Screen name="Accounting" component={AccountingScreen} />
            <Stack.Screen name="LedgerCodes" component={LedgerCodesScreen} />
            {/* Settings */}
            <Stack.Screen name="CompanySettings" component={CompanySettingsScreen} />
            <Stack.Screen name="SampleInvoice" component={SampleInvoiceScreen} />
            <Stack.Screen name="Employees" component={EmployeeListScreen} />
            <Stack.Screen name="EmployeeEditor" component={EmployeeEditorScreen} />
            <Stack.Screen name="Categories" component={CategoryListScreen} />
            <Stack.Screen name="CategoryEditor" component={CategoryEditorScreen} />

            {/* Messages */}
            <Stack.Screen name="MessageSettings" component={MessageSettingsScreen} />
            <Stack.Screen name="MessageLog" component={MessageLogScreen} />
          </Stack.Group>
        )}
        {role !== undefined && (
          <Stack.Group navigationKey={role}>
            <Stack.Screen name="Profile" component={ProfileScreen} />
            <Stack.Screen name="Password" component={PasswordScreen} />
          </Stack.Group>
        )}
      </Stack.Navigator>
    </NavigationContainer>
  );
}
