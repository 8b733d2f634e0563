import { ALERT_KINDS, ALERT_SETTINGS, type AlertKind, type Settings } from '@/storage/settings';

import { air } from './air';
import { frost } from './frost';
import { morning } from './morning';
import { road } from './road';
import type { Rule } from './rule';
import { warning } from './warning';

export function enabledRules(settings: Settings): Rule[] {
  const rules: Record<AlertKind, Rule> = { warning, morning, frost, road, air };
  return ALERT_KINDS.filter((kind) => settings[ALERT_SETTINGS[kind]]).map((kind) => rules[kind]);
}
