import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { ThemedText, type TextColor } from '../../components/ThemedText';
import { type CookingTimer, getRemainingMs } from '../../domain/cooking/cookingTimer';
import { formatCountdown } from '../../domain/cooking/formatTimerText';
import { BAR_MAX_FONT_SCALE } from '../../theme/layout';

interface CountdownTextProps {
  timer: CookingTimer;
  now: number;
  color: TextColor;
}

export function CountdownText({ timer, now, color }: CountdownTextProps): ReactElement {
  const remainingMs = getRemainingMs(timer, now);
  return (
    <ThemedText
      variant="section"
      weight="bold"
      color={color}
      maxFontSizeMultiplier={BAR_MAX_FONT_SCALE}
      style={styles.digits}
    >
      {remainingMs > 0 ? formatCountdown(remainingMs) : 'Time’s up'}
    </ThemedText>
  );
}

const styles = StyleSheet.create({ digits: { fontVariant: ['tabular-nums'] } });
