import type { ReactElement } from 'react';
import { View } from 'react-native';
import type { Dish } from '../domain/dishes/dishKeywords';
import { shadows } from '../theme/shadows';
import { DishIllustration } from './DishIllustration';

/** In drawing order: the middle card is on top. */
const CARDS: { dish: Dish; x: number; y: number; rotate: string }[] = [
  { dish: 'salad', x: -86, y: 18, rotate: '-10deg' },
  { dish: 'pancakes', x: 86, y: 18, rotate: '10deg' },
  { dish: 'pasta', x: 0, y: 0, rotate: '0deg' },
];

/** Three fanned recipe cards: the illustration of the first screens. */
export function DishCards(): ReactElement {
  return (
    <View className="h-[174px] w-full items-center">
      {CARDS.map(({ dish, x, y, rotate }) => (
        <View
          key={dish}
          className="absolute h-[148px] w-[116px] rounded-card bg-surface p-1 dark:bg-border"
          style={[shadows.card, { transform: [{ translateX: x }, { translateY: y }, { rotate }] }]}
        >
          <View className="flex-1 overflow-hidden rounded-2xl">
            <DishIllustration dish={dish} dishSize="large" />
          </View>
        </View>
      ))}
    </View>
  );
}
