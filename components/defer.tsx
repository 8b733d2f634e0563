import { type ReactNode, useEffect } from 'react';
import { create } from 'zustand';

import { useLocale } from '@/hooks/useLocale';

import { RailScroll } from './RailScroll';
import { Remedy } from './Remedy';
import { Text } from './Text';

const PRELOAD_AFTER_MS = 1500;

interface Deferral<Code> {
  /** Gives its child the code, and shows the loading or failed state until then. */
  Deferred: (props: { children: (code: Code) => ReactNode }) => ReactNode;
  /** Loads the code once the first screen is up. Returns a way to call that off. */
  preload: () => () => void;
}

function Waiting({ failed, onRetry }: { failed: boolean; onRetry: () => void }): ReactNode {
  const { t } = useLocale();
  return (
    <RailScroll>
      {failed ? (
        <Remedy
          message={t('states.notLoaded')}
          action={t('common.tryAgain')}
          icon="refresh"
          onPress={onRetry}
        />
      ) : (
        <Text size="label" tone="muted" centred>
          {t('common.loading')}
        </Text>
      )}
    </RailScroll>
  );
}

/** Keeps code off the first screen. React.lazy would show its fallback for 300 ms even after a preload. */
export function defer<Code>(importCode: () => Promise<Code>): Deferral<Code> {
  const useCode = create<{ code?: Code; failed: boolean }>(() => ({ failed: false }));

  function load(): void {
    if (useCode.getState().code) return;
    importCode().then(
      (code) => useCode.setState({ code }),
      () => useCode.setState({ failed: true }),
    );
  }

  function preload(): () => void {
    const timer = setTimeout(() => useCode.getState().failed || load(), PRELOAD_AFTER_MS);
    return () => clearTimeout(timer);
  }

  function Deferred({ children }: { children: (code: Code) => ReactNode }): ReactNode {
    const { code, failed } = useCode();
    useEffect(load, []);
    return code ? children(code) : <Waiting failed={failed} onRetry={load} />;
  }

  return { Deferred, preload };
}
