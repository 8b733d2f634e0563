import { localeFor } from '@/i18n';

export const reader = (language, units = {}) =>
  localeFor({ language, windUnit: 'ms', pressureUnit: 'hpa', ...units });

/** With ordinary spaces, so that expected text can be typed. */
export const plain = (text) => text.replaceAll('\u00a0', ' ');
