import clsx from 'clsx';
import type { ReactElement } from 'react';
import { Image, StyleSheet, View } from 'react-native';
import type { Dish } from '../domain/dishes/dishKeywords';
import { DISH_IMAGES } from './dishImages';
import { TONES } from './tones';

interface DishIllustrationProps {
  dish: Dish;
  /** `large` suits small frames, where the dish must fill more of the tint. */
  dishSize?: keyof typeof styles;
}

/** A dish on its tint, filling the parent. */
export function DishIllustration({
  dish,
  dishSize = 'regular',
}: DishIllustrationProps): ReactElement {
  const { source, tone } = DISH_IMAGES[dish];
  return (
    <View
      aria-hidden
      className={clsx('flex-1 items-center justify-center', TONES[tone].background)}
    >
      <Image source={source} resizeMode="contain" style={styles[dishSize]} />
    </View>
  );
}

// An inline size, because a bundled image's own size takes precedence over a class.
const styles = StyleSheet.create({
  regular: { width: '48%', height: '48%' },
  large: { width: '72%', height: '72%' },
});
