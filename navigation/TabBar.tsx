import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import type { LucideIcon } from 'lucide-react-native';
import BookOpen from 'lucide-react-native/icons/book-open';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import LibraryBig from 'lucide-react-native/icons/library-big';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import { Pressable, View } from 'react-native';
import { Icon } from '../components/Icon';
import { useAddRecipe } from '../contexts/AddRecipeContext';
import { TAB_BAR_HEIGHT, TAB_BAR_MARGIN } from '../hooks/useTabBarInset';
import { shadows } from '../theme/shadows';
import { TabBarItem } from './TabBarItem';
import type { TabParams } from './types';

const TAB_ICONS: Record<keyof TabParams, LucideIcon> = {
  Library: BookOpen,
  Cookbooks: LibraryBig,
  Plan: CalendarDays,
};

/** The floating tab bar, with the Add button beside it. */
export function TabBar({ state, navigation, insets }: BottomTabBarProps): ReactElement {
  const { openAddSheet } = useAddRecipe();

  function selectTab(route: (typeof state.routes)[number]): void {
    // Lists listen to `tabPress` to scroll to the top.
    navigation.emit({ type: 'tabPress', target: route.key, canPreventDefault: true });
    navigation.navigate(route.name, route.params);
  }

  return (
    <View
      className="absolute w-full max-w-form flex-row gap-2.5 self-center px-gutter"
      style={{ bottom: Math.max(insets.bottom, TAB_BAR_MARGIN), height: TAB_BAR_HEIGHT }}
    >
      <View
        role="tablist"
        className="flex-1 flex-row rounded-full border border-border bg-surface p-[5px]"
        style={shadows.floating}
      >
        {state.routes.map((route, index) => (
          <TabBarItem
            key={route.key}
            label={route.name}
            icon={TAB_ICONS[route.name as keyof TabParams]}
            isSelected={index === state.index}
            onPress={() => selectTab(route)}
          />
        ))}
      </View>
      <Pressable
        role="button"
        aria-label="Add a recipe"
        onPress={openAddSheet}
        className="aspect-square items-center justify-center rounded-full bg-primary active:opacity-80"
        style={shadows.floating}
      >
        <Icon icon={Plus} size={26} color="onPrimary" />
      </Pressable>
    </View>
  );
}
