import BookX from 'lucide-react-native/icons/book-x';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Button } from '../../components/Button';
import { PlaceholderMessage } from '../../components/PlaceholderMessage';
import { RetryMessage } from '../../components/RetryMessage';
import { IconBadge } from '../../components/IconBadge';
import { RecipeListSkeleton } from '../../components/RecipeListSkeleton';
import { Screen } from '../../components/Screen';
import { ScreenScrollView } from '../../components/ScreenScrollView';
import { Skeleton } from '../../components/Skeleton';
import { TitleBar } from '../../components/TitleBar';
import { useCookbookQuery } from '../../hooks/useCookbooks';
import type { ScreenProps } from '../../navigation/types';
import { CookbookContent } from './CookbookContent';

export function CookbookScreen({ route, navigation }: ScreenProps<'Cookbook'>): ReactElement {
  const query = useCookbookQuery(route.params.cookbookId);

  if (query.data) {
    return <CookbookContent {...query.data} />;
  }
  return (
    <Screen>
      <TitleBar />
      {query.isPending && (
        <>
          <View className="mb-6 w-full max-w-content gap-4 self-center px-gutter">
            <Skeleton className="aspect-[7/3] w-full rounded-card" />
            <Skeleton className="h-9 w-3/5 rounded-full" />
          </View>
          <RecipeListSkeleton />
        </>
      )}
      {query.isError && (
        <ScreenScrollView>
          <RetryMessage title="Couldn’t open this cookbook" onRetry={query.refetch} />
        </ScreenScrollView>
      )}
      {query.isSuccess && (
        <ScreenScrollView>
          <PlaceholderMessage
            illustration={<IconBadge icon={BookX} size="large" />}
            title="This cookbook was deleted"
            message="Its recipes are still in your Library."
          >
            <Button variant="secondary" label="Go back" onPress={navigation.goBack} />
          </PlaceholderMessage>
        </ScreenScrollView>
      )}
    </Screen>
  );
}
