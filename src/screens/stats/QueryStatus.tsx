import type { ReactNode } from 'react';

import { Banner } from '@/components/common/Banner';
import { Button } from '@/components/common/Button';
import { EmptyState } from '@/components/common/EmptyState';
import { Skeleton } from '@/components/common/Skeleton';
import { formatRelativeDate, formatTime } from '@/domain/dates';
import { getLocalDay } from '@/domain/localDay';
import type { CachedQuery } from '@/hooks/useCachedQuery';
import { useTeacher } from '@/hooks/useTeacher';
import { useToday } from '@/hooks/useToday';

const FAILURES = {
  offline: {
    icon: 'cloud-offline-outline',
    bannerTitle: 'You’re offline',
    title: 'These figures need a connection',
    message: 'Your points are safe on this device. The figures will appear when you’re back online.',
  },
  error: {
    icon: 'alert-circle-outline',
    bannerTitle: 'We couldn’t update these figures',
    title: 'We couldn’t load these figures',
    message: 'Your points are safe. Please try again in a moment.',
  },
} as const;

interface QueryStatusProps {
  query: CachedQuery<unknown>;
  skeletonHeights: number[];
}

/** Stands in for a missing result, dates one that is out of date, and renders nothing for a current one. */
export function QueryStatus({ query: { result, failure, retry }, skeletonHeights }: QueryStatusProps): ReactNode {
  const { timeZone } = useTeacher();
  const today = useToday().localDate;

  if (!failure) return result ? null : <Skeleton heights={skeletonHeights} />;
  const { icon, bannerTitle, title, message } = FAILURES[failure];

  if (!result) {
    return (
      <EmptyState compact illustration={failure} title={title} message={message}>
        <Button small variant="tonal" label="Try again" onPress={retry} />
      </EmptyState>
    );
  }

  const day = formatRelativeDate(getLocalDay(result.loadedAt, timeZone).localDate, today);
  return (
    <Banner
      tone="warning"
      icon={icon}
      title={bannerTitle}
      message={`Last updated: ${day} at ${formatTime(result.loadedAt, timeZone)}`}
      action={{ label: 'Retry', onPress: retry }}
    />
  );
}
