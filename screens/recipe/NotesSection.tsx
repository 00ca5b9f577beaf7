import type { ReactElement } from 'react';
import { View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';

export function NotesSection({ notes }: { notes: string }): ReactElement {
  return (
    <View className="mt-7 gap-3">
      <AppText role="heading" variant="section">
        Notes
      </AppText>
      <Card>
        <AppText selectable className="p-4">
          {notes}
        </AppText>
      </Card>
    </View>
  );
}
