import { Nunito_400Regular } from '@expo-google-fonts/nunito/400Regular';
import { Nunito_700Bold } from '@expo-google-fonts/nunito/700Bold';
import { Nunito_800ExtraBold } from '@expo-google-fonts/nunito/800ExtraBold';
import Ionicons from '@expo/vector-icons/Ionicons';
import { useFonts } from 'expo-font';
import { StatusBar } from 'expo-status-bar';
import { useEffect, useState } from 'react';
import { StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { BannerStack } from './src/components/Banner.js';
import { Boundary } from './src/components/Boundary.js';
import { DialogHost } from './src/components/dialogs/DialogHost.js';
import { colors } from './src/components/theme.js';
import { Core } from './src/context/stores.js';
import { RootStack } from './src/navigation/RootStack.js';
import { LAYERS } from './src/screens/map/layers.js';
import { TOOLS } from './src/screens/map/tools.js';
import { UnstoredSettingAlert } from './src/screens/settings/UnstoredSettingAlert.js';
import { Broken } from './src/screens/shared/fallbacks.js';
import { createCore } from './src/stores/wiring.js';

const FONTS = { Nunito_400Regular, Nunito_700Bold, Nunito_800ExtraBold, ...Ionicons.font };

export function App({ device }) {
  const [core] = useState(() => createCore(device, { layers: LAYERS, tools: TOOLS }));
  const [fontsLoaded, fontError] = useFonts(FONTS);
  useEffect(() => core.start(), [core]);

  return (
    <GestureHandlerRootView style={styles.app}>
      <StatusBar style="light" />
      <SafeAreaProvider>
        <Core value={core}>
          <BannerStack>
            <DialogHost>
              <Boundary name="the app" Fallback={Broken}>
                {fontsLoaded || fontError ? <RootStack /> : null}
              </Boundary>
              <UnstoredSettingAlert />
            </DialogHost>
          </BannerStack>
        </Core>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({ app: { flex: 1, backgroundColor: colors.background } });
