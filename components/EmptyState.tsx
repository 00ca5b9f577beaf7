import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { AppText } from './AppText';

interface EmptyStateProps {
  illustration: ReactNode;
  title: string;
  message: string;
  /** Buttons that offer the next step. */
  children?: ReactNode;
}

export function EmptyState({
  illustration,
  title,
  message,
  children,
}: EmptyStateProps): ReactElement {
  return (
    <View className="w-full max-w-form grow items-center justify-center self-center px-gutter py-6">
      {illustration}
      <AppText role="heading" variant="title" className="mt-5 text-center">
        {title}
      </AppText>
      <AppText color="textSecondary" className="mt-2 text-center">
        {message}
      </AppText>
      {children && <View className="mt-6 gap-2.5 self-stretch">{children}</View>}
    </View>
  );
}
