import { FlashList } from '@shopify/flash-list';
import LibraryBig from 'lucide-react-native/icons/library-big';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Button } from '../../components/Button';
import { PlaceholderMessage } from '../../components/PlaceholderMessage';
import { RetryMessage } from '../../components/RetryMessage';
import { GridSkeleton } from '../../components/GridSkeleton';
import { IconBadge } from '../../components/IconBadge';
import { TabPlaceholder } from '../../components/TabPlaceholder';
import { useCookbooksQuery } from '../../hooks/useCookbooks';
import { GRID_EDGE_PADDING, useGridColumnCount } from '../../hooks/useGridColumnCount';
import { useIsFirstSyncPending } from '../../hooks/useSync';
import { useTabBarInset } from '../../hooks/useTabBarInset';
import { GRID_GAP } from '../../theme/layout';
import { FirstSyncState } from '../sync/FirstSyncState';
import { CookbookTile } from './CookbookTile';
import { NewCookbookTile } from './NewCookbookTile';

export function CookbookGrid({ onCreate }: { onCreate: () => void }): ReactElement {
  const cookbooks = useCookbooksQuery();
  const isFirstSyncPending = useIsFirstSyncPending();
  const columnCount = useGridColumnCount();
  const paddingBottom = useTabBarInset();

  if (cookbooks.isPending) {
    return (
      <TabPlaceholder>
        <GridSkeleton label="Loading cookbooks" isSquare />
      </TabPlaceholder>
    );
  }
  if (cookbooks.isError) {
    return (
      <TabPlaceholder>
        <RetryMessage title="Couldn’t load your cookbooks" onRetry={cookbooks.refetch} />
      </TabPlaceholder>
    );
  }
  if (cookbooks.data.length === 0 && isFirstSyncPending) {
    return (
      <TabPlaceholder>
        <FirstSyncState />
      </TabPlaceholder>
    );
  }
  if (cookbooks.data.length === 0) {
    return (
      <TabPlaceholder>
        <PlaceholderMessage
          illustration={<IconBadge icon={LibraryBig} size="large" />}
          title="Create your first cookbook"
          message="Group recipes your way: weeknights, baking, dinner for friends."
        >
          <Button label="New cookbook" icon={Plus} onPress={onCreate} />
        </PlaceholderMessage>
      </TabPlaceholder>
    );
  }
  return (
    <FlashList
      data={[...cookbooks.data, 'new' as const]}
      keyExtractor={item => (item === 'new' ? item : item.id)}
      numColumns={columnCount}
      maintainVisibleContentPosition={{ disabled: true }}
      contentContainerStyle={{ paddingHorizontal: GRID_EDGE_PADDING, paddingBottom }}
      renderItem={({ item }) => (
        <View className="pb-[18px]" style={{ paddingHorizontal: GRID_GAP / 2 }}>
          {item === 'new' ? (
            <NewCookbookTile onPress={onCreate} />
          ) : (
            <CookbookTile cookbook={item} />
          )}
        </View>
      )}
    />
  );
}
