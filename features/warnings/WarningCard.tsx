import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Hazard, HAZARD_INDENT } from '@/components/Hazard';
import { Text } from '@/components/Text';
import { useLocale } from '@/hooks/useLocale';
import { unbroken } from '@/i18n/numbers';
import {
  type ProviderText,
  warningAreas,
  warningLevel,
  warningText,
  warningType,
  warningWindow,
} from '@/i18n/warningWords';
import { isInForce, type MergedWarning } from '@/weather/warning';

const FIGURE_AND_UNIT = /\d (?:°|[cmk]?m\b)/g;

function Detail({ children }: { children: string }): ReactNode {
  return (
    <Text size="label" tone="muted" indent={HAZARD_INDENT}>
      {children}
    </Text>
  );
}

function AgencyText({ text, language }: ProviderText): ReactNode {
  const locale = useLocale();
  // For the screen readers of a browser and of iOS.
  const voice = { lang: language, accessibilityLanguage: language };
  return (
    <View style={styles.text}>
      {language !== locale.language && (
        <Detail>{locale.t(`warnings.inLanguage.${language}`)}</Detail>
      )}
      <Text {...voice} indent={HAZARD_INDENT}>
        {text.replace(FIGURE_AND_UNIT, unbroken)}
      </Text>
    </View>
  );
}

export function WarningCard({ warning, now }: { warning: MergedWarning; now: number }): ReactNode {
  const locale = useLocale();
  const inForce = isInForce(warning, now);
  const text = warningText(locale, warning);
  return (
    <Hazard level={warning.level} role="article">
      <Text role="heading" aria-level={inForce ? 2 : 3} size="value" indent={HAZARD_INDENT}>
        {warningType(locale, warning)}
      </Text>
      <View accessible>
        <Detail>{warningLevel(locale, warning.level)}</Detail>
        <Detail>{warningAreas(locale, warning.areas)}</Detail>
        <Detail>{warningWindow(locale, warning, now)}</Detail>
        {warning.advance && !inForce && <Detail>{locale.t('warnings.advance')}</Detail>}
      </View>
      {text && <AgencyText {...text} />}
    </Hazard>
  );
}

const styles = StyleSheet.create({
  text: { marginTop: 8 },
});
