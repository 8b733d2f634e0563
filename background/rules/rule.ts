import { millisecondsInDay } from 'date-fns/constants';

import type { Locale } from '@/i18n';
import type { NotificationRecord } from '@/storage/notificationLog';
import type { AlertKind, Settings } from '@/storage/settings';
import type { RunSource } from '@/storage/workLog';
import type { AirReading } from '@/weather/air';
import type { ForecastDay, Place } from '@/weather/forecast';
import type { RoadReading } from '@/weather/road';
import type { Area, Warning } from '@/weather/warning';

/** All that a rule may look at. The data is the last good reply, however old. */
export interface Situation {
  now: number;
  settings: Settings;
  locale: Locale;
  /** The forecast's place that is nearest to the user's weather station. */
  place?: Place;
  forecast: ForecastDay[];
  warnings?: { rows: Warning[]; checkedAt: string; failedSince: boolean; unreadAreas: Area[] };
  /** Of the user's own stations. */
  road?: RoadReading;
  air?: AirReading;
  sent: NotificationRecord[];
}

export interface Alert {
  kind: AlertKind;
  /** One notification is sent for a kind and a key. */
  key: string;
  title: string;
  body: string;
  level?: number;
}

export interface Booking extends Alert {
  at: number;
}

/** Pure functions, asked only while their kind is turned on. */
export interface Rule {
  needs: (settings: Settings, now: number) => RunSource[];
  due: (situation: Situation) => Alert[];
  /** What the system should send if no run comes in time. */
  fallbacks?: (situation: Situation) => Booking[];
}

/** A date's forecast, unless it will be more than 24 hours old at `time`. */
export function freshForecast(
  days: ForecastDay[],
  date: string,
  time: number,
): ForecastDay | undefined {
  return days.find(
    (day) => day.date === date && time - Date.parse(day.fetchedAt) <= millisecondsInDay,
  );
}
