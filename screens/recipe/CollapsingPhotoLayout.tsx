import Pencil from 'lucide-react-native/icons/pencil';
import { type ReactElement, type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, {
  interpolate,
  useAnimatedReaction,
  useAnimatedScrollHandler,
  useAnimatedStyle,
  useSharedValue,
} from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { scheduleOnRN } from 'react-native-worklets';

import { IconButton } from '../../components/IconButton';
import { TitleBar } from '../../components/TitleBar';
import type { Recipe } from '../../domain/records';
import { GUTTER, layoutStyles } from '../../theme/layout';
import { HeaderPhoto } from './HeaderPhoto';
import { RecipeContainer } from './RecipeContainer';
import { useLightStatusBar } from './useLightStatusBar';
import { usePhotoHeight } from './usePhotoHeight';

const TITLE_BAR_HEIGHT = 60;
/** The content's rounded top edge covers this much of the photo. */
const CONTENT_OVERLAP = 28;
const FADE_DISTANCE = 48;
/** From the content's top edge to the bottom of the title's first line. */
const TITLE_OFFSET = 50;

interface CollapsingPhotoLayoutProps {
  recipe: Recipe;
  menuButton: ReactNode;
  /** Stays below the scrolling content, and pads the bottom safe area itself. */
  footer: ReactNode;
  onEdit: () => void;
  children: ReactNode;
}

/** A photo above scrolling content, which gives way to a title bar as the content covers it. */
export function CollapsingPhotoLayout({
  recipe,
  menuButton,
  footer,
  onEdit,
  children,
}: CollapsingPhotoLayoutProps): ReactElement {
  const { top, bottom, left, right } = useSafeAreaInsets();
  const photoHeight = usePhotoHeight();
  const coveredOffset = photoHeight - CONTENT_OVERLAP - top - TITLE_BAR_HEIGHT;
  const [isPhotoCovered, setIsPhotoCovered] = useState(false);
  const [isTitleCovered, setIsTitleCovered] = useState(false);
  useLightStatusBar(recipe.imageUrl !== null && !isPhotoCovered);

  const scrollOffset = useSharedValue(0);
  const handleScroll = useAnimatedScrollHandler(event => scrollOffset.set(event.contentOffset.y));
  useAnimatedReaction(
    () => scrollOffset.get() > coveredOffset - FADE_DISTANCE / 2,
    (isCovered, wasCovered) => {
      if (isCovered !== wasCovered) {
        scheduleOnRN(setIsPhotoCovered, isCovered);
      }
    },
  );
  useAnimatedReaction(
    () => scrollOffset.get() > coveredOffset + TITLE_OFFSET,
    (isCovered, wasCovered) => {
      if (isCovered !== wasCovered) {
        scheduleOnRN(setIsTitleCovered, isCovered);
      }
    },
  );
  const barStyle = useAnimatedStyle(() => ({
    opacity: interpolate(
      scrollOffset.get(),
      [coveredOffset - FADE_DISTANCE, coveredOffset],
      [0, 1],
      'clamp',
    ),
  }));

  return (
    <View className="flex-1 overflow-hidden bg-background">
      <HeaderPhoto recipe={recipe} height={photoHeight} scrollOffset={scrollOffset} />
      <View
        className="absolute inset-x-0 top-0 z-10"
        style={{ paddingTop: top, paddingLeft: left, paddingRight: right }}
      >
        <Animated.View style={[StyleSheet.absoluteFill, barStyle]}>
          <View className="flex-1 bg-background" />
        </Animated.View>
        <TitleBar
          title={isTitleCovered ? recipe.title : undefined}
          trailing={
            <>
              {!isTitleCovered && <IconButton icon={Pencil} label="Edit" onPress={onEdit} />}
              {menuButton}
            </>
          }
        />
      </View>
      <Animated.ScrollView
        onScroll={handleScroll}
        scrollEventThrottle={16}
        style={layoutStyles.fill}
        contentContainerStyle={styles.scrollContent}
      >
        <View
          className="grow rounded-t-sheet bg-background pt-gutter"
          style={{
            marginTop: photoHeight - CONTENT_OVERLAP,
            paddingBottom: footer ? GUTTER : bottom + GUTTER,
            paddingLeft: left,
            paddingRight: right,
          }}
        >
          <RecipeContainer>{children}</RecipeContainer>
        </View>
      </Animated.ScrollView>
      {footer}
    </View>
  );
}

const styles = StyleSheet.create({ scrollContent: { flexGrow: 1 } });
