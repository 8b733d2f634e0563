import type { ReactNode } from 'react';

import { ChoiceScreen } from '@/features/settings/ChoiceScreen';

export default function ThemeRoute(): ReactNode {
  return <ChoiceScreen setting="theme" />;
}
