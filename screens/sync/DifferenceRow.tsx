import clsx from 'clsx';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { ThemedText } from '../../components/ThemedText';
import { RecipeImage } from '../../components/RecipeImage';
import { TONES } from '../../components/tones';
import type { Difference } from '../../domain/sync/findDifferences';

const VERSIONS = [
  { field: 'current', heading: 'Current', tone: TONES.success },
  { field: 'other', heading: 'Other version', tone: TONES.neutral },
] as const;

/** Longer values get the full width. */
const MAX_SIDE_BY_SIDE_LENGTH = 24;

export function DifferenceRow({ difference }: { difference: Difference }): ReactElement {
  const { label, isImage, current, other } = difference;
  const isSideBySide =
    isImage || [current, other].every(value => (value?.length ?? 0) <= MAX_SIDE_BY_SIDE_LENGTH);
  return (
    <View className="gap-2 p-4">
      <ThemedText weight="semibold">{label}</ThemedText>
      <View className={clsx('gap-2', isSideBySide && 'flex-row')}>
        {VERSIONS.map(({ field, heading, tone }) => {
          const value = difference[field];
          return (
            <View
              key={field}
              accessible
              className={clsx('gap-1 rounded-input p-3', tone.background, isSideBySide && 'flex-1')}
            >
              <ThemedText variant="tag" color={tone.color}>
                {heading}
              </ThemedText>
              {isImage && value ? (
                <RecipeImage
                  recipe={{ title: label, imageUrl: value }}
                  className="aspect-square w-full rounded-input"
                />
              ) : (
                <ThemedText color={value ? 'textPrimary' : 'textSecondary'}>
                  {value ?? 'None'}
                </ThemedText>
              )}
            </View>
          );
        })}
      </View>
    </View>
  );
}
