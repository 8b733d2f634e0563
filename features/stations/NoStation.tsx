import type { ReactNode } from 'react';

import { RailScroll } from '@/components/RailScroll';
import { Remedy } from '@/components/Remedy';
import { TabTitle } from '@/components/TitleBar';
import { useLocale } from '@/hooks/useLocale';

import { openPicker, type StationKind } from './stationKinds';

/** Road or Air, for someone who has no favourite and has picked no station. */
export function NoStation({ kind }: { kind: StationKind }): ReactNode {
  const { t } = useLocale();
  return (
    <>
      <TabTitle title={t(`${kind}.title`)} />
      <RailScroll>
        <Remedy
          message={t(`${kind}.none`)}
          action={t('now.pick')}
          icon="search"
          onPress={() => openPicker(kind)}
        />
      </RailScroll>
    </>
  );
}
