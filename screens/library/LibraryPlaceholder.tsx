import type { ReactElement, ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { useTabBarInset } from '../../hooks/useTabBarInset';

/** Centres a state that replaces the grid above the tab bar, and scrolls if it does not fit. */
export function LibraryPlaceholder({ children }: { children: ReactNode }): ReactElement {
  const paddingBottom = useTabBarInset();
  return (
    <ScrollView contentContainerStyle={[styles.content, { paddingBottom }]}>{children}</ScrollView>
  );
}

const styles = StyleSheet.create({ content: { flexGrow: 1 } });
