import type { ReactNode } from 'react';
import { RefreshControl, type ViewProps } from 'react-native';

import { useAction } from '@/hooks/useAction';

import { useTheme } from './theme';

export interface PullToRefreshProps extends ViewProps {
  refresh: () => Promise<unknown>;
}

/** For a scroll view's `refreshControl`. On Android the scroll view arrives as its child. */
export function PullToRefresh({ refresh, ...view }: PullToRefreshProps): ReactNode {
  const { ink, ground } = useTheme().colours;
  const [busy, start] = useAction(refresh);
  return (
    <RefreshControl
      refreshing={busy}
      onRefresh={start}
      tintColor={ink}
      colors={[ground]}
      progressBackgroundColor={ink}
      {...view}
    />
  );
}
