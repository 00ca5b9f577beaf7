import type { ReactElement, ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { useTabBarInset } from '../../hooks/useTabBarInset';
import { SyncRefreshControl } from '../sync/SyncRefreshControl';

/** Centres a state that replaces the grid above the tab bar, and scrolls if it does not fit. */
export function LibraryPlaceholder({ children }: { children: ReactNode }): ReactElement {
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
