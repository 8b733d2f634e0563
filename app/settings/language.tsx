import type { ReactNode } from 'react';

import { ChoiceScreen } from '@/features/settings/ChoiceScreen';

export default function LanguageRoute(): ReactNode {
  return <ChoiceScreen setting="language" />;
}
