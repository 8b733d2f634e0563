import { StatusBar } from 'expo-status-bar';
import { setBackgroundColorAsync } from 'expo-system-ui';
import { type PropsWithChildren, type ReactNode, useEffect } from 'react';
import { Appearance, KeyboardAvoidingView, Platform, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Text } from '@/components/Text';
import { useTheme } from '@/components/theme';
import { useLocale } from '@/hooks/useLocale';
import { useSetting } from '@/hooks/useSetting';
import { gateway } from '@/sources/gateway';

/** The centred column that every screen stands in, clear of the system bars and the keyboard. */
export function Frame({ children }: PropsWithChildren): ReactNode {
  const { t, language } = useLocale();
  const { colours, scheme, columnWidth } = useTheme();
  const choice = useSetting('theme');
  const { top, bottom } = useSafeAreaInsets();

  useEffect(() => {
    void setBackgroundColorAsync(colours.ground);
  }, [colours.ground]);

  useEffect(() => {
    // What the platform draws or says (keyboard, dialogs, a browser's voice) follows the app.
    if (Platform.OS === 'web') document.documentElement.lang = language;
    else Appearance.setColorScheme(choice === 'system' ? 'unspecified' : choice);
  }, [choice, language]);

  return (
    <KeyboardAvoidingView behavior="padding" style={{ flex: 1, backgroundColor: colours.ground }}>
      <StatusBar style={scheme === 'dark' ? 'light' : 'dark'} />
      <View
        style={{
          flex: 1,
          alignSelf: 'center',
          width: columnWidth,
          marginTop: top,
          marginBottom: bottom,
        }}
      >
        {gateway.servesSamples && (
          <Text size="label" tone="muted" centred style={{ paddingTop: 4, flexShrink: 0 }}>
            {t('states.sample')}
          </Text>
        )}
        {children}
      </View>
    </KeyboardAvoidingView>
  );
}
