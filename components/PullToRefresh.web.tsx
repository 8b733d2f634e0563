import { type ReactNode, type TouchEvent, useRef } from 'react';
import { ActivityIndicator } from 'react-native';

import { useAction } from '@/hooks/useAction';
import { useLocale } from '@/hooks/useLocale';

import type { PullToRefreshProps } from './PullToRefresh';
import { useTheme } from './theme';

const PULL_DISTANCE = 80;

/** react-native-web's RefreshControl draws its child and does nothing else. */
export function PullToRefresh({ refresh, children }: PullToRefreshProps): ReactNode {
  const { t } = useLocale();
  const { ink } = useTheme().colours;
  const [busy, start] = useAction(refresh);
  const origin = useRef<{ clientX: number; clientY: number }>(undefined);

  function begin({ currentTarget, touches }: TouchEvent): void {
    const atTop = currentTarget.lastElementChild?.scrollTop === 0;
    origin.current = atTop ? touches[0] : undefined;
  }

  function end({ changedTouches }: TouchEvent): void {
    const [from, to] = [origin.current, changedTouches[0]];
    if (!from || !to) return;
    const sideways = Math.abs(to.clientX - from.clientX);
    if (to.clientY - from.clientY > Math.max(PULL_DISTANCE, sideways)) start();
  }

  return (
    <div
      onTouchStart={begin}
      onTouchEnd={end}
      style={{ display: 'flex', flexDirection: 'column', flex: 1, minHeight: 0 }}
    >
      {busy && (
        <ActivityIndicator color={ink} aria-label={t('common.loading')} style={{ margin: 12 }} />
      )}
      {children}
    </div>
  );
}
