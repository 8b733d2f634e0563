import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Text, typeStyle } from '@/components/Text';
import { FONT, TOUCH_SIZE, useTheme } from '@/components/theme';
import { TOGGLE_INDENT } from '@/components/Toggle';
import { useLocale } from '@/hooks/useLocale';

import type { TimePickerProps } from './TimePicker';

interface WheelProps {
  label: string;
  count: number;
  value: string;
  onChange: (value: string) => void;
}

function Wheel({ label, count, value, onChange }: WheelProps): ReactNode {
  const theme = useTheme();
  const { ink, ground } = theme.colours;
  return (
    <select
      aria-label={label}
      value={value}
      onChange={(event) => onChange(event.target.value)}
      style={{
        font: `${typeStyle(theme, 'value', 'ink').fontSize}px ${FONT}`,
        color: ink,
        background: ground,
        minHeight: TOUCH_SIZE,
        border: 0,
        borderBottom: `1px solid ${ink}`,
      }}
    >
      {Array.from({ length: count }, (_, step) => (
        <option key={step}>{String(step).padStart(2, '0')}</option>
      ))}
    </select>
  );
}

/** Two lists, because a browser's time field may show a 12-hour clock. */
export function TimePicker({ clock, onChange }: TimePickerProps): ReactNode {
  const { t } = useLocale();
  const [hour, minute] = [clock.slice(0, 2), clock.slice(3)];
  return (
    <View
      style={{
        flexDirection: 'row',
        alignItems: 'center',
        gap: 8,
        marginLeft: TOGGLE_INDENT,
        marginBottom: 8,
      }}
    >
      <Wheel
        label={t('notifications.hour')}
        count={24}
        value={hour}
        onChange={(next) => onChange(`${next}:${minute}`)}
      />
      <Text size="value">:</Text>
      <Wheel
        label={t('notifications.minute')}
        count={60}
        value={minute}
        onChange={(next) => onChange(`${hour}:${next}`)}
      />
    </View>
  );
}
