import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { TextButton } from '@/components/buttons';
import { Text } from '@/components/Text';
import { useLocale } from '@/hooks/useLocale';
import { useMinute } from '@/hooks/useMinute';
import type { WorkEntry } from '@/storage/workLog';

import { logTime, noteLines } from './entryWords';

const PAGE_SIZE = 25;

function Entry({ ranAt, result, note, now }: WorkEntry & { now: number }): ReactNode {
  const locale = useLocale();
  const { t } = locale;
  return (
    <View accessible role="listitem" style={styles.block}>
      <Text size="label" tone="muted">
        {`${logTime(locale, ranAt, now)}\u00a0· ${t(`workLog.triggers.${note.trigger}`)}`}
      </Text>
      <Text size="value">{t(`workLog.results.${result}`)}</Text>
      {noteLines(locale, note, now).map((line) => (
        <Text key={line} size="label" style={styles.line}>
          {line}
        </Text>
      ))}
    </View>
  );
}

export function Entries({ entries }: { entries: WorkEntry[] }): ReactNode {
  const { t } = useLocale();
  const now = useMinute();
  const [shown, setShown] = useState(PAGE_SIZE);

  if (entries.length === 0) return <Text style={styles.block}>{t('workLog.empty')}</Text>;
  return (
    <>
      <View role="list">
        {entries.slice(0, shown).map((entry, index) => (
          <Entry key={entries.length - index} {...entry} now={now} />
        ))}
      </View>
      {entries.length > shown && (
        <TextButton
          label={t('workLog.older')}
          after="unfold"
          onPress={() => setShown(shown + PAGE_SIZE)}
          style={styles.block}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({ block: { marginTop: 20 }, line: { marginTop: 3 } });
