// The phones' widget code. It cannot run in Node as it is, so trees.ts bundles this file first.
export { buildWidgetTree } from 'react-native-android-widget/src/api/build-widget-tree';

export { androidWidget } from '@/widgets/android/Widget';
export { Widget } from '@/widgets/ios/Widget';
