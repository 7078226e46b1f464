import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useWindowSize } from '../../hooks/shared/useWindowSize';
import { Button, type ButtonProps } from './Button';
import { Entrance } from './Entrance';
import { Illustration, type IllustrationName } from './illustrations/Illustration';
import { Text } from './Text';

interface EmptyStateProps {
  illustration: IllustrationName;
  title: string;
  message: string;
  action?: ButtonProps;
  secondaryAction?: ButtonProps;
  /** Uses a smaller illustration, for a state that shares the screen with other content. */
  isCompact?: boolean;
  children?: ReactNode;
}

export function EmptyState({
  illustration,
  title,
  message,
  action,
  secondaryAction,
  isCompact = false,
  children,
}: EmptyStateProps) {
  const { isShort, isExtremelyNarrow } = useWindowSize();
  const regularWidth = isCompact ? 150 : 240;

  return (
    <View className={`grow items-center justify-center gap-2 px-5 ${isShort ? 'py-2.5' : 'py-4'}`}>
      <Entrance effect="pop">
        <Illustration name={illustration} width={isShort ? 128 : regularWidth} />
      </Entrance>
      <Text role="heading" variant="heading" className="mt-2 text-center">
        {title}
      </Text>
      <Text
        variant={isExtremelyNarrow ? 'caption' : 'body'}
        color="textMuted"
        className={`text-center ${isShort ? 'max-w-full' : 'max-w-[320px]'}`}
      >
        {message}
      </Text>
      {children}
      {(action !== undefined || secondaryAction !== undefined) && (
        <View className="mt-3 min-w-[200px] max-w-full gap-1">
          {action !== undefined && <Button className="px-6" {...action} />}
          {secondaryAction !== undefined && <Button variant="ghost" {...secondaryAction} />}
        </View>
      )}
    </View>
  );
}

interface ErrorStateProps extends Pick<EmptyStateProps, 'message' | 'isCompact'> {
  onRetry: () => void;
  title?: string;
  isOffline?: boolean;
}

export function ErrorState({ title, onRetry, isOffline = false, ...props }: ErrorStateProps) {
  const { t } = useTranslation();
  return (
    <EmptyState
      {...props}
      illustration={isOffline ? 'offline' : 'error'}
      title={title ?? t(isOffline ? 'shared.offlineTitle' : 'shared.errorTitle')}
      action={{ label: t('shared.retry'), icon: 'refresh', onPress: onRetry }}
    />
  );
}
