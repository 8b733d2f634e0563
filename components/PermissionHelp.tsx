import type { ReactNode } from 'react';
import { Linking, Platform } from 'react-native';

import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useLocale } from '@/hooks/useLocale';

import { TextButton } from './buttons';
import { Text } from './Text';

/** Explains a refused permission, and on a phone leads to where it can be given. */
export function PermissionHelp({ message }: { message: string }): ReactNode {
  const { t } = useLocale();
  useAnnouncement(message);
  return (
    <>
      <Text role="alert" size="label">
        {message}
      </Text>
      {Platform.OS !== 'web' && (
        <TextButton
          label={t('common.openSystemSettings')}
          after="external"
          onPress={() => void Linking.openSettings()}
        />
      )}
    </>
  );
}
