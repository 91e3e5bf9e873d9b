import { router } from 'expo-router';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { Button } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';
import { closeSheet } from '@/components/overlays';
import { Screen } from '@/components/Screen';
import { ThemeProvider } from '@/components/theme';

// Stands in for the whole root layout, so it brings its own providers.
export function CrashPage({ retry }) {
  async function startAgain() {
    closeSheet();
    await retry();
    router.replace('/');
  }

  return (
    <SafeAreaProvider>
      <ThemeProvider>
        <Screen title="Backpack Weight Planner">
          <EmptyState
            icon="warning"
            title="Something went wrong"
            message="Your saved packs and gear are not affected."
          >
            <Button kind="primary" title="Go to my packs" onPress={startAgain} />
          </EmptyState>
        </Screen>
      </ThemeProvider>
    </SafeAreaProvider>
  );
}
