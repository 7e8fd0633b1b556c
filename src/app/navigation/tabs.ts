import type { ParseKeys } from 'i18next';
import type { IconName } from '../../shared/components';
import type {
  AdminTabParamList,
  EmployeeTabParamList,
  RelationTabParamList,
} from '../../shared/navigation/routes';

export interface TabAppearance {
  labelKey: ParseKeys;
  icon: IconName;
  selectedIcon: IconName;
}

const MORE_TAB: TabAppearance = {
  labelKey: 'settings.more',
  icon: 'dots-horizontal-circle-outline',
  selectedIcon: 'dots-horizontal-circle',
};

export const ADMIN_TABS: Record<keyof AdminTabParamList, TabAppearance> = {
  Planning: {
    labelKey: 'planning.title',
    icon: 'calendar-month-outline',
    selectedIcon: 'calendar-month',
  },
  Relations: {
    labelKey: 'relations.title',
    icon: 'account-group-outline',
    selectedIcon: 'account-group',
  },
  Invoices: {
    labelKey: 'invoices.title',
    icon: 'file-document-outline',
    selectedIcon: 'file-document',
  },
  More: MORE_TAB,
};

export const EMPLOYEE_TABS: Record<keyof EmployeeTabParamList, TabAppearance> = {
  Today: {
    labelKey: 'common.today',
    icon: 'clipboard-check-outline',
    selectedIcon: 'clipboard-check',
  },
  Week: { labelKey: 'common.week', icon: 'calendar-week-outline', selectedIcon: 'calendar-week' },
  More: MORE_TAB,
};

export const RELATION_TABS: Record<keyof RelationTabParamList, TabAppearance> = {
  Contact: {
    labelKey: 'relations.contact',
    icon: 'card-account-details-outline',
    selectedIcon: 'card-account-details',
  },
  Objects: { labelKey: 'relations.objects', icon: 'home-city-outline', selectedIcon: 'home-city' },
  RelationInvoices: ADMIN_TABS.Invoices,
  RelationPayments: {
    labelKey: 'invoices.payments',
    icon: 'wallet-outline',
    selectedIcon: 'wallet',
  },
};
