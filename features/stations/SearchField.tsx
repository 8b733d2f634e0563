import type { ReactNode } from 'react';
import { StyleSheet, TextInput, View } from 'react-native';

import { IconButton } from '@/components/buttons';
import { Text, typeStyle } from '@/components/Text';
import { TOUCH_SIZE, useTheme } from '@/components/theme';
import { useLocale } from '@/hooks/useLocale';

const LONGEST_SEARCH = 60;

export function SearchField({
  text,
  onChange,
}: {
  text: string;
  onChange: (text: string) => void;
}): ReactNode {
  const { t } = useLocale();
  const theme = useTheme();
  const { colours, stacked } = theme;

  return (
    <View>
      {/* A placeholder cannot wrap, so in large text the name stands above the field. */}
      {stacked && (
        <Text size="label" tone="muted" aria-hidden>
          {t('stations.search')}
        </Text>
      )}
      <View style={[styles.field, { borderColor: colours.ink }]}>
        <TextInput
          role="searchbox"
          aria-label={t('stations.search')}
          placeholder={stacked ? undefined : t('stations.search')}
          placeholderTextColor={colours.muted}
          cursorColor={colours.ink}
          selectionColor={colours.muted}
          value={text}
          onChangeText={onChange}
          maxLength={LONGEST_SEARCH}
          autoCapitalize="none"
          autoComplete="off"
          autoCorrect={false}
          enterKeyHint="search"
          style={[typeStyle(theme, 'value', 'ink'), styles.input]}
        />
        {text !== '' && (
          <IconButton
            icon="close"
            label={t('stations.clearSearch')}
            onPress={() => onChange('')}
            style={styles.clear}
          />
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  field: { flexDirection: 'row', alignItems: 'center', borderBottomWidth: 1 },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: TOUCH_SIZE,
    padding: 0,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  clear: { marginRight: -10 },
});
