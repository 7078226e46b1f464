import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { getErrorText } from '../../core/errorText';
import type { List } from '../../core/listStore';
import { useIsOffline } from '../../hooks/shared/useDevice';
import { Banner } from './Banner';
import { Button } from './Button';
import { ErrorState } from './EmptyState';
import { FieldError } from './FieldError';
import { OfflineBanner } from './OfflineBanner';
import { SkeletonList } from './Skeleton';

interface ListProps {
  list: List;
  className?: string;
}

/** Marks a list that has loaded before as out of date: offline, or after a failure. */
export function ListNotice({ list, className }: ListProps) {
  const { t } = useTranslation();
  const isOffline = useIsOffline();
  const syncedAt = list.useStore((state) => state.syncedAt);
  const error = list.useStore((state) => state.error);

  if (syncedAt === null) return null;
  if (isOffline) return <OfflineBanner savedAt={syncedAt} className={className} />;
  if (error === null) return null;
  return (
    <Banner
      variant="error"
      title={t('shared.outOfDate')}
      message={getErrorText(error)}
      action={{ label: t('shared.retry'), onPress: list.retry }}
      className={className}
    />
  );
}

interface ListPlaceholderProps extends ListProps {
  skeleton?: ReactNode;
  /** The empty state. */
  children: ReactNode;
}

/** What a list without rows shows: loading, offline, failed or empty. `className` applies to the skeleton. */
export function ListPlaceholder({
  list,
  skeleton = <SkeletonList count={3} />,
  children,
  className = 'px-5',
}: ListPlaceholderProps) {
  const { t } = useTranslation();
  const isOffline = useIsOffline();
  const isLoaded = list.useStore(({ syncedAt }) => syncedAt !== null);
  const error = list.useStore((state) => state.error);

  if (isLoaded) return children;
  if (isOffline) return <ErrorState isOffline message={t('shared.offlineList')} onRetry={list.retry} />;
  if (error !== null) return <ErrorState message={getErrorText(error)} onRetry={list.retry} />;
  return <View className={className}>{skeleton}</View>;
}

/** The button for the next page, with its progress and failure. `children` show after the last page. */
export function ListFooter({
  list,
  label,
  children,
  className = '',
}: ListProps & { label: string; children?: ReactNode }) {
  const hasMore = list.useStore((state) => state.hasMore);
  const isLoading = list.useStore((state) => state.isLoadingMore);
  const error = list.useStore((state) => state.loadMoreError);
  const isCurrent = list.useStore((state) => state.error === null && !state.isRefreshing);
  const isOffline = useIsOffline();

  if (isOffline || !isCurrent) return null;
  if (!hasMore) return children;
  return (
    <View className={`gap-3 ${className}`}>
      {error !== null && <FieldError message={getErrorText(error)} />}
      <Button variant="ghost" label={label} isLoading={isLoading} onPress={list.loadMore} />
    </View>
  );
}
