import { Fragment, type ReactNode, useState } from 'react';
import { useStore } from 'zustand';

import { TextButton } from '@/components/buttons';
import { PermissionHelp } from '@/components/PermissionHelp';
import { Text } from '@/components/Text';
import { Toggle, TOGGLE_INDENT } from '@/components/Toggle';
import { useLocale } from '@/hooks/useLocale';
import { changeSettings, settings } from '@/storage/settings';

import { TimePicker } from './TimePicker';
import { useNotificationPermission } from './useNotificationPermission';

const ALERTS = [
  { kind: 'warning', setting: 'warningPushOn' },
  { kind: 'morning', setting: 'morningOn' },
  { kind: 'frost', setting: 'frostOn' },
  { kind: 'road', setting: 'roadOn' },
  { kind: 'air', setting: 'airOn' },
] as const;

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
      <Text size="label" style={{ marginVertical: 6 }}>
        {t('notifications.notSentYet')}
      </Text>
      {ALERTS.map(({ kind, setting }) => (
        <Fragment key={kind}>
          <Toggle
            label={t(`notifications.${setting}`)}
            on={chosen[setting]}
            onChange={(on) => {
              changeSettings({ [setting]: on });
              if (on) ask({ id: kind, name: t(`notifications.${setting}`) });
            }}
          />
          {kind === 'morning' && chosen.morningOn && <MorningTime clock={chosen.morningTime} />}
        </Fragment>
      ))}
      {blocked && ALERTS.some(({ setting }) => chosen[setting]) && (
        <PermissionHelp message={t('notifications.blocked')} />
      )}
    </>
  );
}
