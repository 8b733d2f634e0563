import { type ReactNode, useEffect } from 'react';
import { create } from 'zustand';

import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useLocale } from '@/hooks/useLocale';

import { Banner } from './Banner';
import { IconButton, TextButton } from './buttons';

const SHOWN_MS = 10_000;

interface Message {
  text: string;
  undo?: () => void;
}

const useMessage = create<{ message?: Message }>(() => ({}));

const dismiss = (): void => useMessage.setState({ message: undefined });

export function showToast(message: Message): void {
  useMessage.setState({ message });
}

/** The latest short message, at the foot of the screen. */
export function Toast(): ReactNode {
  const { t } = useLocale();
  const { message } = useMessage();
  useAnnouncement(message?.text);

  useEffect(() => {
    if (!message) return undefined;
    const timer = setTimeout(dismiss, SHOWN_MS);
    return () => clearTimeout(timer);
  }, [message]);

  if (!message) return null;
  const { text, undo } = message;
  return (
    <Banner message={text}>
      {undo ? (
        <TextButton
          label={t('common.undo')}
          tone="ground"
          onPress={() => {
            dismiss();
            undo();
          }}
        />
      ) : (
        <IconButton icon="close" tone="ground" label={t('common.dismiss')} onPress={dismiss} />
      )}
    </Banner>
  );
}
