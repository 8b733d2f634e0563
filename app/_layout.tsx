import { ScreenFailure } from '@/features/shell/ScreenFailure';

export { Root as default } from '@/features/shell/Root';

export const unstable_settings = { screenErrorBoundary: ScreenFailure };
