import { createRequire } from 'node:module';
import { join, resolve } from 'node:path';

import { transformFileSync } from '@babel/core';
import { build, type Plugin } from 'esbuild';

import type { Kind } from '@/widgets/homeScreen';
import { scaleFor, timeline } from '@/widgets/ios/timeline';
import type { Snapshot } from '@/widgets/snapshot';

import type { AndroidNode } from './androidHtml';
import { iosRuntime, ON_HOME_SCREEN, type SwiftNode } from './iosRuntime';

export type Size = [width: number, height: number];

export interface Trees {
  android: (snapshot: Snapshot, kind: Kind, now: number, size: Size) => AndroidNode;
  ios: (snapshot: Snapshot, kind: Kind, now: number, screenWidth: number) => SwiftNode;
}

const widgetDirective: Plugin = {
  name: 'widget-directive',
  setup({ onLoad }) {
    const options = { presets: ['babel-preset-expo'], caller: { name: 'metro', platform: 'ios' } };
    onLoad({ filter: /widgets.ios.Widget\.tsx$/ }, ({ path }) => ({
      contents: transformFileSync(path, options)!.code!,
    }));
    // The extension has its own copy.
    onLoad({ filter: /@expo.ui./ }, () => ({ contents: '' }));
  },
};

/** The trees that each platform's native code would be given, for a snapshot with a fixed theme. */
export async function loadTrees(): Promise<Trees> {
  const outfile = resolve('build/widgetCode.js');
  await build({
    entryPoints: [join(__dirname, 'widgetCode.ts')],
    outfile,
    bundle: true,
    platform: 'node',
    jsx: 'automatic',
    alias: { 'react-native': 'react-native-web' },
    external: ['react-native-web'],
    plugins: [widgetDirective],
    logLevel: 'error',
  });
  const code: typeof import('./widgetCode') = createRequire(__filename)(outfile);
  const render = iosRuntime();

  return {
    android(snapshot, kind, now, [width, height]) {
      const widget = code.androidWidget(snapshot, kind, now, { width, height });
      return code.buildWidgetTree('light' in widget ? widget.light : widget) as AndroidNode;
    },
    ios(snapshot, kind, now, screenWidth) {
      const [entry] = timeline(snapshot, kind, now, scaleFor(screenWidth));
      return render(String(code.Widget), entry!.props, ON_HOME_SCREEN);
    },
  };
}
