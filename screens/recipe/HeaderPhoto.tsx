import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, {
  type SharedValue,
  useAnimatedStyle,
  useReducedMotion,
} from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Svg, { Defs, LinearGradient, Rect, Stop } from 'react-native-svg';

import { RecipeImage } from '../../components/RecipeImage';
import type { Recipe } from '../../domain/records';

const PARALLAX_RATIO = 0.4;
const SCRIM_FADE_HEIGHT = 56;

interface HeaderPhotoProps {
  recipe: Recipe;
  height: number;
  scrollOffset: SharedValue<number>;
}

/** Trails the scroll, and stretches when the content is pulled down. */
export function HeaderPhoto({ recipe, height, scrollOffset }: HeaderPhotoProps): ReactElement {
  const { top } = useSafeAreaInsets();
  const parallaxRatio = useReducedMotion() ? 0 : PARALLAX_RATIO;
  const photoStyle = useAnimatedStyle(() => {
    const offset = scrollOffset.get();
    return {
      transform: [
        { translateY: offset < 0 ? -offset / 2 : -offset * parallaxRatio },
        { scale: 1 + Math.max(0, -offset) / height },
      ],
    };
  });

  return (
    <View aria-hidden className="absolute inset-x-0 top-0">
      <Animated.View style={[{ height }, photoStyle]}>
        <RecipeImage recipe={recipe} size="display" className="flex-1" />
      </Animated.View>
      {recipe.imageUrl !== null && (
        // Keeps the light status bar legible over a pale photo.
        <Svg width="100%" height={top + SCRIM_FADE_HEIGHT} style={styles.scrim}>
          <Defs>
            <LinearGradient id="statusBarScrim" x1="0" y1="0" x2="0" y2="1">
              <Stop offset="0" stopColor="black" stopOpacity={0.6} />
              <Stop offset="0.35" stopColor="black" stopOpacity={0.45} />
              <Stop offset="1" stopColor="black" stopOpacity={0} />
            </LinearGradient>
          </Defs>
          <Rect width="100%" height="100%" fill="url(#statusBarScrim)" />
        </Svg>
      )}
    </View>
  );
}

const styles = StyleSheet.create({ scrim: { position: 'absolute', top: 0 } });
