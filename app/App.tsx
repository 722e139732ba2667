import { useFonts } from 'expo-font';
import { StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { NotificationShade } from './src/components/notifications/NotificationShade';
import { Toasts } from './src/components/ui/Toasts';
import { LiveProvider } from './src/contexts/live';
import { SessionProvider } from './src/contexts/session';
import { Navigation } from './src/navigation';
import { FONT_FILES } from './src/styles/fonts';
import { usePalette } from './src/styles/tokens';

export function App() {
  const palette = usePalette();
  // A font that fails to load must not keep anyone from an alert.
  const [fontsLoaded, fontFailure] = useFonts(FONT_FILES);

  return (
    <GestureHandlerRootView style={[styles.root, { backgroundColor: palette.ground }]}>
      <SafeAreaProvider>
        <SessionProvider>
          {/* The server is asked for news while the fonts load. */}
          <LiveProvider>{(fontsLoaded || fontFailure) && <Navigation />}</LiveProvider>
        </SessionProvider>
        <Toasts />
        <NotificationShade />
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({ root: { flex: 1 } });
