import { Fragment, type ReactNode, useState } from 'react';
import { Platform } from 'react-native';
import { useStore } from 'zustand';

import { watchesAnyArea } from '@/background/rules/warning';
import { TextButton } from '@/components/buttons';
import { PermissionHelp } from '@/components/PermissionHelp';
import { Text } from '@/components/Text';
import { Toggle, TOGGLE_INDENT } from '@/components/Toggle';
import { useLocale } from '@/hooks/useLocale';
import { ALERT_KINDS, ALERT_SETTINGS, changeSettings, settings } from '@/storage/settings';

import { TimePicker } from './TimePicker';
import { useNotificationPermission } from './useNotificationPermission';

function MorningTime({ clock }: { clock: string }): ReactNode {
  const { t } = useLocale();
  const [open, setOpen] = useState(false);
  return (
    <>
      <TextButton
        label={t('notifications.at', { clock })}
        after={open ? 'fold' : 'unfold'}
        aria-expanded={open}
        onPress={() => setOpen(!open)}
        style={{ paddingLeft: TOGGLE_INDENT, marginTop: -7 }}
      />
      {open && (
        <TimePicker
          clock={clock}
          onChange={(morningTime) => changeSettings({ morningTime })}
          onClose={() => setOpen(false)}
        />
      )}
    </>
  );
}

export function NotificationToggles(): ReactNode {
  const { t } = useLocale();
  const chosen = useStore(settings.store, (state) => state.value);
  const { blocked, ask } = useNotificationPermission();

  return (
    <>
      {ALERT_KINDS.map((kind) => (
        <Fragment key={kind}>
          <Toggle
            label={t(`notifications.${ALERT_SETTINGS[kind]}`)}
            on={chosen[ALERT_SETTINGS[kind]]}
            onChange={(on) => {
              changeSettings({ [ALERT_SETTINGS[kind]]: on });
              if (on) void ask(kind);
            }}
          />
          {kind === 'warning' && chosen.warningPushOn && !watchesAnyArea(chosen) && (
            <Text size="label" indent={TOGGLE_INDENT} style={{ marginLeft: TOGGLE_INDENT }}>
              {t('notifications.noAreas')}
            </Text>
          )}
          {kind === 'morning' && chosen.morningOn && <MorningTime clock={chosen.morningTime} />}
        </Fragment>
      ))}
      {blocked.some((kind) => chosen[ALERT_SETTINGS[kind]]) && (
        <PermissionHelp
          message={t(`notifications.${Platform.OS === 'web' ? 'phoneOnly' : 'blocked'}`)}
        />
      )}
    </>
  );
}
