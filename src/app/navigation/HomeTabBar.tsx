import type { ComponentProps, ReactElement } from 'react';
import { useIsWideLayout } from '../../shared/hooks';
import { TabBar } from './TabBar';

/** The tab bar of a role's home, which the top navigation bar replaces in the wide layout. */
export function HomeTabBar(props: ComponentProps<typeof TabBar>): ReactElement | null {
  return useIsWideLayout() ? null : <TabBar {...props} />;
}
