import { existsSync, readFileSync, renameSync } from 'node:fs';
import { dirname, join, resolve } from 'node:path';
import { createContext, runInContext } from 'node:vm';

import { version as uiVersion } from '@expo/ui/package.json';
import { version } from 'expo-widgets/package.json';

import { run } from '../../scripts/tools';

export interface Modifier {
  $type: string;
  [field: string]: unknown;
}

/** What the extension's Swift code receives. */
export interface SwiftNode {
  type: string;
  props: { text?: string; children?: SwiftNode | SwiftNode[]; modifiers?: Modifier[] };
}

export type IosRender = (layout: string, props: object, environment: object) => SwiftNode;

/** What iOS 17 and later tell a widget on the home screen. */
export const ON_HOME_SCREEN = { showsContainerBackground: true, widgetContentMargins: {} };

/** Builds the extension's script as Xcode would, but into build/, and only once. */
function runtimeScript(): string {
  const file = resolve(`build/expo-widgets-${version}-${uiVersion}.js`);
  if (!existsSync(file)) {
    const library = dirname(require.resolve('expo-widgets/package.json'));
    const draft = `${file}.${process.pid}`;
    const paths = ['--entry-file', join(library, 'bundle/index.ts'), '--bundle-output', draft];
    const env = {
      EXPO_OVERRIDE_METRO_CONFIG: join(library, 'metro.config.js'),
      EXPO_OFFLINE: '1',
      EXPO_NO_TELEMETRY: '1',
      NODE_ENV: 'production',
    };
    run(
      'expo',
      ['export:embed', '--platform', 'ios', '--dev', 'false', '--skip-server', ...paths],
      env,
      true,
    );
    renameSync(draft, file);
  }
  return readFileSync(file, 'utf8');
}

/** Runs a widget's code as the extension does: in a bare context, from its source text. */
export function iosRuntime(): IosRender {
  const context = createContext({});
  runInContext(runtimeScript(), context);
  return (layout, props, environment) => {
    runInContext(`__expoWidgetLayout = (${layout})`, context);
    return context.__expoWidgetRender(props, environment);
  };
}
