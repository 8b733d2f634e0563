import DateTimePicker from '@react-native-community/datetimepicker';
import type { ReactNode } from 'react';
import { Platform } from 'react-native';

import { useTheme } from '@/components/theme';

export interface TimePickerProps {
  /** HH:MM */
  clock: string;
  onChange: (clock: string) => void;
  onClose: () => void;
}

/** The picker works in the device's zone. No zone changed its clocks on this day. */
const PLAIN_DAY = '2021-01-15';

/** The system's own picker: wheels in the page on iOS, a dialog on Android. */
export function TimePicker({ clock, onChange, onClose }: TimePickerProps): ReactNode {
  const { scheme } = useTheme();
  return (
    <DateTimePicker
      testID="time-picker"
      mode="time"
      value={new Date(`${PLAIN_DAY}T${clock}:00`)}
      onValueChange={(_, time) => {
        if (Platform.OS === 'android') onClose();
        onChange(time.toTimeString().slice(0, 5));
      }}
      onDismiss={onClose}
      {...(Platform.OS === 'android'
        ? { is24Hour: true }
        : { display: 'spinner', locale: 'et-EE', themeVariant: scheme })}
    />
  );
}
