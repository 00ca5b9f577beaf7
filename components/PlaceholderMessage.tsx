import type { ReactElement, ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { useIsWindowShort } from '../hooks/useIsWindowShort';
import { ThemedText } from './ThemedText';

/** At the default text size, gutters included. */
const MAX_WIDTH = 350;

interface PlaceholderMessageProps {
  illustration: ReactNode;
  title: string;
  message: string;
  /** Buttons that offer the next step. */
  children?: ReactNode;
}

export function PlaceholderMessage({
  illustration,
  title,
  message,
  children,
}: PlaceholderMessageProps): ReactElement {
  const { fontScale } = useWindowDimensions();
  const isWindowShort = useIsWindowShort();
  return (
    <View
      className="w-full grow items-center justify-center self-center px-gutter py-6"
      style={{ maxWidth: MAX_WIDTH * fontScale }}
    >
      {!isWindowShort && <View className="mb-5 w-full items-center">{illustration}</View>}
      <ThemedText role="heading" variant="title" className="text-center">
        {title}
      </ThemedText>
      <ThemedText color="textSecondary" className="mt-2 text-center">
        {message}
      </ThemedText>
      {children && <View className="mt-6 gap-2.5 self-stretch">{children}</View>}
    </View>
  );
}
