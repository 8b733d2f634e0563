import { expo } from '@/app.json';
import { localeFor } from '@/i18n';
import { version } from '@/package.json';

import en from './en.json';
import et from './et.json';
import ru from './ru.json';

test.each(Object.entries({ en, et, ru }))(
  "the %s listing fits the stores' fields and carries the app's notice",
  (language, { name, subtitle, shortDescription, keywords, description }) => {
    const text = description.join('\n\n');
    expect(name.length).toBeLessThanOrEqual(30);
    expect(subtitle.length).toBeLessThanOrEqual(30);
    expect(shortDescription.length).toBeLessThanOrEqual(80);
    expect(Buffer.byteLength(keywords)).toBeLessThanOrEqual(100);
    expect(text.length).toBeLessThanOrEqual(4000);
    expect(text).toContain(localeFor({ language }).t('about.notice'));
  },
);

test('the app and the package have one version', () => {
  expect(expo.version).toBe(version);
});
