import type { ReactNode } from 'react';

import { ChoiceScreen } from '@/features/settings/ChoiceScreen';

export default function WindRoute(): ReactNode {
  return <ChoiceScreen setting="windUnit" />;
}
