import type { ReactElement } from 'react';
import { View } from 'react-native';

import { ThemedText } from '../../components/ThemedText';
import { Card } from '../../components/Card';

export function NotesSection({ notes }: { notes: string }): ReactElement {
  return (
    <View className="mt-7 gap-3">
      <ThemedText role="heading" variant="section">
        Notes
      </ThemedText>
      <Card>
        <ThemedText selectable className="p-4">
          {notes}
        </ThemedText>
      </Card>
    </View>
  );
}
