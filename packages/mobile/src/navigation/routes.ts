import type { LayoutContent } from '@seamlight/core';

export type TabParamList = Record<'Effects' | 'Favourites' | 'Bike' | 'Live' | 'Settings', undefined>;

export type StackParamList = {
  Tabs: undefined;
  /** Without `layoutId`, saving creates a layout. */
  LayoutEditor: { layoutId?: string; initialContent: LayoutContent };
  About: undefined;
  Licences: undefined;
};

declare global {
  namespace ReactNavigation {
    interface RootParamList extends StackParamList, TabParamList {}
  }
}
