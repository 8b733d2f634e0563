import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Tap } from './Tap';
import { Text } from './Text';
import { useTheme } from './theme';

interface Props<Option extends string> {
  label: string;
  options: readonly Option[];
  selected: Option | undefined;
  nameOf: (option: Option) => string;
  onSelect: (option: Option) => void;
  /** Tabs stand in a row; otherwise the options are a list. */
  tabs?: boolean;
}

/** One of several. An underline marks the one that is selected. */
export function Choice<Option extends string>({
  label,
  options,
  selected,
  nameOf,
  onSelect,
  tabs,
}: Props<Option>): ReactNode {
  const { colours, stacked } = useTheme();
  return (
    <View
      role={tabs ? 'tablist' : 'radiogroup'}
      aria-label={label}
      style={tabs ? [styles.row, stacked && styles.wrapped] : styles.list}
    >
      {options.map((option) => {
        const on = option === selected;
        return (
          <Tap
            key={option}
            label={nameOf(option)}
            onPress={() => onSelect(option)}
            {...(tabs
              ? { role: 'tab', 'aria-selected': on }
              : { role: 'radio', 'aria-checked': on })}
          >
            <View style={[styles.underline, on && { borderColor: colours.ink }]}>
              <Text size={tabs ? 'prose' : 'value'} tone={tabs && !on ? 'muted' : 'ink'}>
                {nameOf(option)}
              </Text>
            </View>
          </Tap>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between', columnGap: 8 },
  wrapped: { justifyContent: 'flex-start', columnGap: 32 },
  list: { gap: 12 },
  underline: {
    alignSelf: 'flex-start',
    maxWidth: '100%',
    borderBottomWidth: 2,
    borderColor: 'transparent',
  },
});
