import { DarkTheme, NavigationContainer, useIsFocused } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { StyleSheet, View } from 'react-native';
import { Boundary, colors, layouts, UnseenWhile } from '../components/index.js';
import { Account, useSession } from '../context/stores.js';
import { SignInScreen } from '../screens/auth/SignInScreen.js';
import { UnlockScreen } from '../screens/auth/UnlockScreen.js';
import { AlarmBanner } from '../screens/incidents/AlarmBanner.js';
import { ClosedBanner } from '../screens/incidents/ClosedBanner.js';
import { RelievedBanner } from '../screens/incidents/RelievedBanner.js';
import { UrgentBanner } from '../screens/incidents/UrgentBanner.js';
import { DutyWatch } from '../screens/settings/DutyWatch.js';
import { LostWorkAlert } from '../screens/settings/LostWorkAlert.js';
import { BrokenBanner, BrokenScreen } from '../screens/shared/fallbacks.js';
import { accountScreens } from './accountScreens.js';

const Stack = createNativeStackNavigator();

const THEME = { ...DarkTheme, colors: { ...DarkTheme.colors, background: colors.background } };
// From iOS 26, any drag to the right would leave the screen, also one on a plan or a chart.
const OPTIONS = { headerShown: false, fullScreenGestureEnabled: false };

const ScreenFrame = ({ name, children }) => (
  <UnseenWhile hidden={!useIsFocused()}>
    <Boundary name={`the ${name} screen`} Fallback={BrokenScreen}>
      {children}
    </Boundary>
  </UnseenWhile>
);

const framed = ({ route, children }) => <ScreenFrame name={route.name}>{children}</ScreenFrame>;

function ScreenStack({ screens, children }) {
  return (
    <NavigationContainer theme={THEME} documentTitle={{ enabled: false }}>
      <Stack.Navigator screenOptions={OPTIONS} screenLayout={framed}>
        {Object.entries(screens).map(([name, component]) => (
          <Stack.Screen key={name} name={name} component={component} />
        ))}
      </Stack.Navigator>
      {children}
    </NavigationContainer>
  );
}

/** One stack for each sign-in state. The lock covers the account's stack, so no work is lost to it. */
export function RootStack() {
  const status = useSession((session) => session.status);
  const account = useSession((session) => session.account);
  const locked = status === 'locked';

  if (status === 'starting') return null;
  if (status === 'signedOut') return <ScreenStack screens={{ SignIn: SignInScreen }} />;
  return (
    <DutyWatch account={account}>
      {account && (
        <View
          key={account.user.id}
          aria-hidden={locked}
          collapsable={false}
          style={[layouts.fill, locked && styles.hidden]}
        >
          <Account value={account}>
            <ScreenStack screens={accountScreens}>
              <Boundary name="an alarm" Fallback={BrokenBanner}>
                <AlarmBanner />
              </Boundary>
              <ClosedBanner />
              <RelievedBanner />
              <Boundary name="an urgent note" Fallback={BrokenBanner}>
                <UrgentBanner />
              </Boundary>
              <LostWorkAlert />
            </ScreenStack>
          </Account>
        </View>
      )}
      {locked && (
        <View style={StyleSheet.absoluteFill}>
          <ScreenStack screens={{ Unlock: UnlockScreen }} />
        </View>
      )}
    </DutyWatch>
  );
}

const styles = StyleSheet.create({ hidden: { opacity: 0, pointerEvents: 'none' } });
