import type { ParseKeys } from 'i18next';
import type { ComponentType, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { InvoiceListScreen } from '../../features/invoices';
import { RelationListScreen } from '../../features/relations';
import { MoreScreen } from '../../features/settings';
import { EmptyState, type IconName } from '../../shared/components';
import { useIsWideLayout } from '../../shared/hooks';

interface ListPane {
  List: ComponentType;
  icon: IconName;
  promptKey: ParseKeys;
}

/** The admin's tabs that, in the wide layout, stay beside the screens that they open. */
export const LIST_PANES = {
  Relations: {
    List: RelationListScreen,
    icon: 'account-group-outline',
    promptKey: 'common.pane.chooseRelation',
  },
  Invoices: {
    List: InvoiceListScreen,
    icon: 'file-document-outline',
    promptKey: 'common.pane.chooseInvoice',
  },
  More: { List: MoreScreen, icon: 'tune-variant', promptKey: 'common.pane.chooseSubject' },
} satisfies Record<string, ListPane>;

export function findListPane(tabName: string): ListPane | undefined {
  return (LIST_PANES as Record<string, ListPane>)[tabName];
}

/** A tab's content: its list on a phone, and a prompt when WideFrame shows that list beside it. */
export function ListTab({ route }: { route: { name: keyof typeof LIST_PANES } }): ReactElement {
  const { t } = useTranslation();
  const { List, icon, promptKey } = LIST_PANES[route.name];
  return useIsWideLayout() ? <EmptyState icon={icon} title={t(promptKey)} /> : <List />;
}
