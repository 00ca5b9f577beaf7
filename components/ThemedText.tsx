import clsx from 'clsx';
import type { ReactElement } from 'react';
import { Text, type TextProps } from 'react-native';

const VARIANTS = {
  hero: { size: 'text-hero', font: 'font-display-bold' },
  screen: { size: 'text-screen', font: 'font-display-bold' },
  cookingLarge: { size: 'text-cookingLarge', font: 'font-display-semibold' },
  cooking: { size: 'text-cooking', font: 'font-display-semibold' },
  cookingSmall: { size: 'text-cookingSmall', font: 'font-display-semibold' },
  title: { size: 'text-title', font: 'font-display-bold' },
  section: { size: 'text-section', font: 'font-display-bold' },
  card: { size: 'text-card', font: 'font-display-bold' },
  large: { size: 'text-large', font: 'font-regular' },
  body: { size: 'text-body', font: 'font-regular' },
  secondary: { size: 'text-secondary', font: 'font-regular' },
  tag: { size: 'text-tag', font: 'font-semibold' },
};

/** Headings grow less than body text, as the system's own do, so that words stay whole. */
const MAX_FONT_SCALES: Partial<Record<keyof typeof VARIANTS, number>> = {
  hero: 1.4,
  screen: 1.4,
  cookingLarge: 1.4,
  cooking: 1.6,
  cookingSmall: 2,
  title: 1.5,
  section: 1.8,
};

const WEIGHT_CLASSES = {
  regular: 'font-regular',
  medium: 'font-medium',
  semibold: 'font-semibold',
  bold: 'font-bold',
};

const COLOR_CLASSES = {
  textPrimary: 'text-textPrimary',
  textSecondary: 'text-textSecondary',
  background: 'text-background',
  primary: 'text-primary',
  primaryMuted: 'text-primaryMuted',
  onPrimary: 'text-onPrimary',
  success: 'text-success',
  warning: 'text-warning',
  danger: 'text-danger',
  info: 'text-info',
};

export type TextColor = keyof typeof COLOR_CLASSES;

interface ThemedTextProps extends TextProps {
  variant?: keyof typeof VARIANTS;
  /** Replaces the variant's font with this weight of Plus Jakarta Sans. */
  weight?: keyof typeof WEIGHT_CLASSES;
  color?: TextColor;
}

export function ThemedText({
  variant = 'body',
  weight,
  color = 'textPrimary',
  className,
  ...textProps
}: ThemedTextProps): ReactElement {
  const { size, font } = VARIANTS[variant];
  return (
    <Text
      className={clsx(
        size,
        weight ? WEIGHT_CLASSES[weight] : font,
        COLOR_CLASSES[color],
        className,
      )}
      maxFontSizeMultiplier={MAX_FONT_SCALES[variant]}
      {...textProps}
    />
  );
}
