import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon } from '@/components/Icon';
import { Tap } from '@/components/Tap';
import { Text } from '@/components/Text';
import { useTheme } from '@/components/theme';
import type { Locale } from '@/i18n';
import { MISSING } from '@/i18n/numbers';

const VALUE_WIDTH = 70;
const CONTROL_WIDTH = 38;

interface Props {
  name: string;
  details: string;
  value?: string;
  locale: Locale;
  onPress: () => void;
  /** Given where one place is picked: the row is then a radio button. */
  picked?: boolean;
  handle?: ReactNode;
  star?: ReactNode;
}

/** A row of any list of stations. */
export function PlaceRow({
  name,
  details,
  value,
  locale,
  onPress,
  picked,
  handle,
  star,
}: Props): ReactNode {
  const { stacked, narrow, colours, fontScale } = useTheme();
  const besideName = stacked ? 0 : VALUE_WIDTH * fontScale + CONTROL_WIDTH * (handle ? 2 : 1);
  const spokenValue = value === MISSING ? locale.t('common.noData') : value;
  const trailing = star && <View style={styles.star}>{star}</View>;

  const body = (
    <Tap
      label={[name, details, spokenValue].filter(Boolean).join(', ')}
      role={picked === undefined ? 'button' : 'radio'}
      aria-checked={picked}
      onPress={onPress}
      style={!stacked && [styles.line, styles.grow, styles.spaced]}
    >
      <View style={!stacked && styles.grow}>
        <Text size={narrow && !stacked ? 'prose' : 'value'} indent={besideName}>
          {name}
        </Text>
        {details !== '' && (
          <Text size="label" tone="muted" indent={besideName}>
            {details}
          </Text>
        )}
      </View>
      <View style={[styles.line, styles.spaced]}>
        {picked && <Icon name="check" size={28} />}
        {value !== undefined && <Text size="value">{value}</Text>}
      </View>
    </Tap>
  );

  // In large text the name takes the whole line, and the controls sit beside the value.
  return stacked ? (
    <View style={[styles.row, { backgroundColor: colours.ground }]}>
      {body}
      <View style={[styles.line, styles.corner]}>
        {handle}
        {trailing}
      </View>
    </View>
  ) : (
    <View style={[styles.row, styles.line, { backgroundColor: colours.ground }]}>
      {handle}
      {body}
      {trailing}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { paddingVertical: 6 },
  line: { flexDirection: 'row', alignItems: 'center' },
  grow: { flex: 1 },
  spaced: { gap: 8 },
  star: { marginRight: -10 },
  corner: { position: 'absolute', right: 0, bottom: 2 },
});
