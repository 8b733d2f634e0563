// Generates both native projects in a temporary folder. Nothing is compiled.
import { execFileSync } from 'node:child_process';
import {
  cpSync,
  mkdtempSync,
  readdirSync,
  readFileSync,
  rmSync,
  symlinkSync,
  existsSync,
} from 'node:fs';
import { tmpdir } from 'node:os';
import { join, resolve } from 'node:path';

import plist from '@expo/plist';
import { IOSConfig } from 'expo/config-plugins';
import { XMLParser } from 'fast-xml-parser';

import { LANGUAGES } from '@/i18n/languages';
import { dependencies } from '@/package.json';

const INPUTS = [
  'app.json',
  'app.config.ts',
  'package.json',
  'assets',
  'i18n',
  'plugins',
  'widgets',
];
const NAMES = ['SelgeSmall', 'SelgeWide', 'SelgeLarge', 'SelgeRoad'];
const FONTS = ['LibreFranklin_400Regular.ttf', 'weathericons-regular-webfont.ttf'];

let folder;

const read = (path) => readFileSync(join(folder, path), 'utf8');
const readPlist = (path) => ({ ...plist.parse(read(`ios/${path}`)) });
const readXml = (path) =>
  new XMLParser({ ignoreAttributes: false, attributeNamePrefix: '', removeNSPrefix: true }).parse(
    read(path),
  );

beforeAll(() => {
  folder = mkdtempSync(join(tmpdir(), 'selge-prebuild-'));
  for (const input of INPUTS) cpSync(input, join(folder, input), { recursive: true });
  symlinkSync(resolve('node_modules'), join(folder, 'node_modules'), 'junction');
  const env = { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', CI: '1' };
  const command = [require.resolve('expo/bin/cli'), 'prebuild', '--no-install'];
  // The Android library's plugin writes to the working directory, whatever the project's root.
  execFileSync(process.execPath, command, { cwd: folder, env, stdio: 'pipe' });
}, 120_000);

afterAll(() => rmSync(folder, { recursive: true }));

describe('Android', () => {
  const MAIN = 'android/app/src/main';
  const manifest = () => readXml(`${MAIN}/AndroidManifest.xml`).manifest;

  /** Follows references to strings as a phone in this language does. */
  function lookUp(value, language) {
    if (!value.startsWith('@string/')) return value;
    const strings = [...(language ? [`values-b+${language}`] : []), 'values'].flatMap(
      (values) => readXml(`${MAIN}/res/${values}/strings.xml`).resources.string,
    );
    return lookUp(strings.find(({ name }) => `@string/${name}` === value)['#text'], language);
  }

  const providerOf = (receiver) =>
    readXml(`${MAIN}/res/${receiver['meta-data'].resource.slice(1)}.xml`)['appwidget-provider'];

  test('has four receivers that wake every 30 minutes, and their fonts', () => {
    const receivers = manifest().application.receiver;
    expect(receivers.map(({ name }) => name)).toEqual(NAMES.map((name) => `.widget.${name}`));
    for (const receiver of receivers) {
      expect(receiver.exported).toBe('false');
      expect(providerOf(receiver).updatePeriodMillis).toBe('1800000');
      const source = `${MAIN}/java/ee/selge/app${receiver.name.replaceAll('.', '/')}.java`;
      expect(read(source)).toContain('extends RNWidgetProvider');
    }
    expect(readdirSync(join(folder, MAIN, 'assets/fonts'))).toEqual(FONTS);
  });

  test('names and describes each widget in each language, and in English for any other', () => {
    const texts = (language) =>
      manifest()
        .application.receiver.flatMap((receiver) => [
          receiver.label,
          providerOf(receiver).description,
        ])
        .map((value) => lookUp(value, language).replaceAll('"', ''));
    expect(new Set(LANGUAGES.flatMap(texts)).size).toBe(4 * 2 * 3);
    expect(texts('ru')[0]).toBe('Погода сейчас');
    expect(texts()).toEqual(texts('en'));
  });

  test('asks, with its npm libraries, only for what the app uses', () => {
    const inLibraries = Object.keys(dependencies)
      .map((name) => `node_modules/${name}/android/src/main/AndroidManifest.xml`)
      .filter((path) => existsSync(path))
      .flatMap((path) => readXml(path).manifest['uses-permission'] ?? []);
    const all = [...manifest()['uses-permission'], ...inLibraries];
    const removed = all.filter(({ node }) => node === 'remove').map(({ name }) => name);
    const asked = all.map(({ name }) => name).filter((name) => !removed.includes(name));

    expect([...new Set(asked)].sort()).toEqual([
      'android.permission.ACCESS_COARSE_LOCATION',
      'android.permission.ACCESS_NETWORK_STATE',
      'android.permission.INTERNET',
      'android.permission.POST_NOTIFICATIONS',
      'android.permission.RECEIVE_BOOT_COMPLETED',
      'android.permission.VIBRATE',
    ]);
  });

  test('allows no backup and no cleartext', () => {
    const { application } = manifest();
    expect(application.allowBackup).toBe('false');
    expect(application).not.toHaveProperty('usesCleartextTraffic');
    expect(application).not.toHaveProperty('networkSecurityConfig');
  });
});

describe('iOS', () => {
  const EXTENSION = 'ExpoWidgetsTarget';
  const sourceOf = (name) => read(`ios/${EXTENSION}/${name}.swift`);

  function filesIn(phase, target = EXTENSION) {
    const project = IOSConfig.XcodeUtils.getPbxproj(folder);
    const { buildPhases } = project.pbxTargetByName(target);
    const { value } = buildPhases.find(({ comment }) => comment === phase);
    const { files } = project.hash.project.objects[`PBX${phase}BuildPhase`][value];
    return files.map(({ comment }) => comment.replace(` in ${phase}`, ''));
  }

  test('has the typeface built into the app', () => {
    expect(filesIn('Resources', 'Selge')).toContain(FONTS[0]);
    expect(readPlist('Selge/Info.plist').UIAppFonts).toEqual([FONTS[0]]);
  });

  test('has an extension with four widgets, and their fonts', () => {
    expect(filesIn('Sources')).toEqual(['index', ...NAMES].map((name) => `${name}.swift`));
    expect(sourceOf('index').match(/Selge\w+(?=\(\))/g)).toEqual(NAMES);
    expect(NAMES.map((name) => sourceOf(name).match(/\[\.system(\w+)\]/)[1])).toEqual([
      'Small',
      'Medium',
      'Large',
      'Small',
    ]);

    const resources = ['Localizable.xcstrings', ...FONTS];
    expect(filesIn('Resources')).toEqual(resources);
    expect(readdirSync(join(folder, 'ios', EXTENSION))).toEqual(expect.arrayContaining(resources));
    expect(readPlist(`${EXTENSION}/Info.plist`).UIAppFonts).toEqual(FONTS);
  });

  test('names and describes each widget in each language', () => {
    const { strings } = JSON.parse(read(`ios/${EXTENSION}/Localizable.xcstrings`));
    const keys = NAMES.flatMap((name) =>
      sourceOf(name).match(/(?<=(DisplayName|description)\(").*(?=")/g),
    );
    const texts = [...keys, 'Open Selge'].flatMap((key) =>
      LANGUAGES.map((language) => strings[key].localizations[language].stringUnit.value),
    );
    expect(new Set(texts).size).toBe((4 * 2 + 1) * 3);
  });

  test.each(['Selge', EXTENSION])('%s is entitled to the app group, and not to push', (target) => {
    expect(readPlist(`${target}/${target}.entitlements`)).toEqual({
      'com.apple.security.application-groups': ['group.ee.selge.app'],
    });
    expect(readPlist(`${target}/Info.plist`).ExpoWidgetsAppGroupIdentifier).toBe(
      'group.ee.selge.app',
    );
  });

  test('asks only for what the app uses, and allows no cleartext to the internet', () => {
    const info = readPlist('Selge/Info.plist');
    expect(Object.keys(info).filter((key) => /UsageDescription|LiveActivities/.test(key))).toEqual([
      'NSLocationWhenInUseUsageDescription',
    ]);
    expect(info.NSLocationWhenInUseUsageDescription).toMatch(/^Selge reads your location once/);
    expect(info.NSLocationDefaultAccuracyReduced).toBe(true);
    expect(info.UIBackgroundModes).toEqual(['processing']);
    // A development build loads its code from the local network.
    expect({ ...info.NSAppTransportSecurity }).toEqual({
      NSAllowsArbitraryLoads: false,
      NSAllowsLocalNetworking: true,
    });
  });
});
