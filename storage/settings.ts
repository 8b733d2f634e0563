import { getLocales } from 'expo-localization';
import * as v from 'valibot';

import { findLanguage, type Language, LANGUAGES } from '@/i18n/languages';
import { COUNTIES } from '@/weather/counties';
import { validRows } from '@/weather/fields';
import { PRESSURE_UNITS, WIND_UNITS } from '@/weather/units';

import { storedValue } from './storedValue';

export const THEMES = ['system', 'light', 'dark'] as const;

const deviceLanguage = (): Language => findLanguage(getLocales()[0]?.languageCode) ?? 'en';

const off = v.fallback(v.boolean(), false);
const stationId = v.fallback(v.optional(v.string()), undefined);

// Each field has its own fallback, so a damaged or absent one leaves the others as they are.
const SettingsSchema = v.object({
  onboarded: off,
  language: v.fallback(v.picklist(LANGUAGES), deviceLanguage),
  theme: v.fallback(v.picklist(THEMES), 'system'),
  windUnit: v.fallback(v.picklist(WIND_UNITS), 'ms'),
  pressureUnit: v.fallback(v.picklist(PRESSURE_UNITS), 'hpa'),
  counties: v.pipe(
    v.optional(v.unknown(), []),
    v.transform((rows) => [...new Set(validRows(v.picklist(COUNTIES), rows))]),
  ),
  seaWarnings: off,
  warningPushOn: off,
  morningOn: off,
  morningTime: v.fallback(v.pipe(v.string(), v.isoTime()), '07:00'),
  frostOn: off,
  roadOn: off,
  airOn: off,
  nearestWeatherId: stationId,
  nearestRoadId: stationId,
  nearestAirId: stationId,
});

export type Settings = v.InferOutput<typeof SettingsSchema>;

export const ALERT_KINDS = ['warning', 'morning', 'frost', 'road', 'air'] as const;

export type AlertKind = (typeof ALERT_KINDS)[number];

/** The setting that turns each kind on. It is also the key of the kind's name. */
export const ALERT_SETTINGS = {
  warning: 'warningPushOn',
  morning: 'morningOn',
  frost: 'frostOn',
  road: 'roadOn',
  air: 'airOn',
} as const satisfies Record<AlertKind, keyof Settings>;

export const settings = storedValue<Settings>('selge.settings', (data) =>
  v.parse(SettingsSchema, data && typeof data === 'object' ? data : {}),
);

export function changeSettings(changes: Partial<Settings>): void {
  settings.set({ ...settings.get(), ...changes });
}
