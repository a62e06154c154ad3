import { createNavigationContainerRef, StackActions } from '@react-navigation/native';
import type { ComponentType } from 'react';

import type { TextKey } from '../../i18n/text';

export type TabName = 'Chart' | 'Routes' | 'Offline' | 'More';

declare global {
  /** Each page's parameters by its name. An area adds its own pages, beside the code that opens them. */
  interface PageParams {
    Tabs: { screen: TabName } | undefined;
  }
}

export type PageName = Exclude<keyof PageParams, 'Tabs'>;
export type PageProps<Name extends PageName> = { route: { params: PageParams[Name] } };
export type Pages = { [Name in PageName]?: { title: TextKey; component: ComponentType<PageProps<Name>> } };

export const navigationRef = createNavigationContainerRef<Record<string, object | undefined>>();

export function openPage<Name extends PageName>(
  name: Name,
  ...[params]: undefined extends PageParams[Name] ? [PageParams[Name]?] : [PageParams[Name]]
): void {
  navigationRef.navigate(name as string, params as object | undefined, { pop: true });
}

export function openTab(screen: TabName): void {
  if (navigationRef.isReady()) navigationRef.dispatch(StackActions.popTo('Tabs', { screen }));
}

export function goBack(): void {
  if (navigationRef.canGoBack()) navigationRef.goBack();
}
