import type { ReactNode } from 'react';

import { ChoiceScreen } from '@/features/settings/ChoiceScreen';

export default function PressureRoute(): ReactNode {
  return <ChoiceScreen setting="pressureUnit" />;
}
