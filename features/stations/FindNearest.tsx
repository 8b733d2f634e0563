import { useFocusEffect } from 'expo-router';
import { type ReactNode, useCallback, useRef, useState } from 'react';
import { View } from 'react-native';

import { TextButton } from '@/components/buttons';
import { PermissionHelp } from '@/components/PermissionHelp';
import { Text } from '@/components/Text';
import { useAction } from '@/hooks/useAction';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useLocale } from '@/hooks/useLocale';
import { changeSettings } from '@/storage/settings';
import type { NearestIds } from '@/weather/nearestStations';

import { locate, type LocateFailure } from './locate';

export function FindNearest({ onFound }: { onFound: (nearest: NearestIds) => void }): ReactNode {
  const { t } = useLocale();
  const [failure, setFailure] = useState<LocateFailure>();
  useAnnouncement(failure === 'unavailable' ? t('nearest.unavailable') : undefined);

  // A fix that comes after the user has moved on must not take them anywhere.
  const awaited = useRef(false);
  useFocusEffect(
    useCallback(() => {
      awaited.current = true;
      return () => {
        awaited.current = false;
      };
    }, []),
  );

  const [busy, start] = useAction(async () => {
    setFailure(undefined);
    const result = await locate();
    if (typeof result === 'string') return setFailure(result);
    changeSettings(result);
    if (awaited.current) onFound(result);
  });

  return (
    <View style={{ marginTop: 8 }}>
      <TextButton
        label={t(busy ? 'nearest.locating' : 'nearest.find')}
        before="locate"
        aria-busy={busy}
        onPress={start}
      />
      {failure === 'denied' && <PermissionHelp message={t('nearest.denied')} />}
      {failure === 'unavailable' && (
        <View role="alert">
          <Text size="label">{t('nearest.unavailable')}</Text>
          <Text size="label" tone="muted">
            {t('nearest.advice')}
          </Text>
        </View>
      )}
    </View>
  );
}
