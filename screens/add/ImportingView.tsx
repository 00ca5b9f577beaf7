import type { ReactElement } from 'react';
import { View } from 'react-native';
import { ThemedText } from '../../components/ThemedText';
import { Button } from '../../components/Button';
import { SheetScrollView } from '../../components/SheetScrollView';
import { Spinner } from '../../components/Spinner';
import { getSourceLabel } from '../../domain/links/getSourceLabel';

interface ImportingViewProps {
  url: string;
  onCancel: () => void;
}

export function ImportingView({ url, onCancel }: ImportingViewProps): ReactElement {
  return (
    <SheetScrollView>
      <View className="items-center py-12">
        <Spinner size="large" label="Importing" />
        <ThemedText variant="section" className="mt-5 text-center">
          Reading the recipe…
        </ThemedText>
        <ThemedText color="textSecondary" numberOfLines={1} className="mt-1">
          From {getSourceLabel(url)}
        </ThemedText>
      </View>
      <Button variant="secondary" label="Cancel" onPress={onCancel} />
    </SheetScrollView>
  );
}
