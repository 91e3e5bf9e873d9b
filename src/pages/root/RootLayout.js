import { useFonts } from 'expo-font';
import { Stack, usePathname } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import { useEffect } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';

import { OverlayHost } from '@/components/OverlayHost';
import { closeSheet } from '@/components/overlays';
import { ThemeProvider, useColors } from '@/components/theme';
import { FONTS } from '@/components/typography';
import { KeyboardProvider } from '@/src/platform/keyboard';
import '@/src/platform/screens';
import { StoreGate } from './StoreGate';

// A sheet belongs to the screen that opened it, and a browser's Back can leave that screen.
function CloseSheetOnLeaving() {
  const pathname = usePathname();
  useEffect(() => closeSheet, [pathname]);
  return null;
}

function Screens() {
  const colors = useColors();
  return (
    <Stack screenOptions={{ headerShown: false, contentStyle: { backgroundColor: colors.ground } }}>
      <Stack.Screen name="index" />
      {/* Otherwise a sideways slip on a chip goes back. */}
      <Stack.Screen name="pack/[id]" options={{ fullScreenGestureEnabled: false }} />
    </Stack>
  );
}

export function RootLayout() {
  const [hasFonts, fontError] = useFonts(FONTS);
  return (
    <GestureHandlerRootView>
      <KeyboardProvider>
        <ThemeProvider>
          <StatusBar style="light" />
          <OverlayHost>
            <StoreGate isWaiting={!hasFonts && !fontError}>
              <Screens />
              <CloseSheetOnLeaving />
            </StoreGate>
          </OverlayHost>
        </ThemeProvider>
      </KeyboardProvider>
    </GestureHandlerRootView>
  );
}
