import type { ReactElement, ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { useTabBarInset } from '../hooks/useTabBarInset';
import { SyncRefreshControl } from './SyncRefreshControl';

/** Centres a state that replaces a tab's content above the tab bar, and scrolls if it does not fit. */
export function TabPlaceholder({ children }: { children: ReactNode }): ReactElement {
  const paddingBottom = useTabBarInset();
  return (
    <ScrollView
      refreshControl={<SyncRefreshControl />}
      contentContainerStyle={[styles.content, { paddingBottom }]}
    >
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({ content: { flexGrow: 1 } });
