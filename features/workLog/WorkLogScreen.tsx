import { type ReactNode, useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { refresh } from '@/background';
import { TextButton } from '@/components/buttons';
import { Remedy } from '@/components/Remedy';
import { Page } from '@/components/Screen';
import { Text } from '@/components/Text';
import { showToast } from '@/components/Toast';
import { useAction } from '@/hooks/useAction';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useLocale } from '@/hooks/useLocale';
import { clearWorkLog, type WorkEntry, workLog } from '@/storage/workLog';

import { Entries } from './Entries';

function Actions({ canClear }: { canClear: boolean }): ReactNode {
  const { t } = useLocale();
  const [result, setResult] = useState<WorkEntry['result']>();
  const [running, runNow] = useAction(async () => setResult((await refresh('user')).result));
  useAnnouncement(running ? t('workLog.running') : result && t(`workLog.results.${result}`));

  return (
    <View style={styles.actions}>
      <TextButton
        label={t(running ? 'workLog.running' : 'workLog.runNow')}
        before="run"
        tone={running ? 'muted' : 'ink'}
        aria-busy={running}
        onPress={runNow}
      />
      {canClear && (
        <TextButton
          label={t('workLog.clear')}
          before="bin"
          onPress={() => showToast({ text: t('workLog.cleared'), undo: clearWorkLog() })}
        />
      )}
    </View>
  );
}

export function WorkLogScreen(): ReactNode {
  const { t } = useLocale();
  const { value: entries, unsaved } = useStore(workLog.store);
  const [stage, setStage] = useState<'reading' | 'read' | 'unreadable'>('reading');

  function read(): void {
    workLog.load().then(
      () => setStage('read'),
      () => setStage('unreadable'),
    );
  }
  useEffect(read, []);

  return (
    <Page title={t('workLog.title')}>
      {stage === 'unreadable' ? (
        <Remedy
          message={t('workLog.unreadable')}
          action={t('common.tryAgain')}
          icon="refresh"
          onPress={read}
        />
      ) : (
        <>
          <Text size="label" tone="muted">
            {t('workLog.hint')}
          </Text>
          <Actions canClear={entries.length > 0} />
          {unsaved && (
            <Text role="alert" size="label">
              {t('workLog.unsaved')}
            </Text>
          )}
          {stage === 'read' && <Entries entries={entries} />}
        </>
      )}
    </Page>
  );
}

const styles = StyleSheet.create({
  actions: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: 16,
    marginTop: 8,
  },
});
