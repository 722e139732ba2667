import {
  DarkTheme,
  DefaultTheme,
  NavigationContainer,
  useNavigationContainerRef,
} from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useState, type ComponentProps } from 'react';
import { useColorScheme } from 'react-native';
import { LiveProvider } from '../contexts/live';
import { useSession } from '../contexts/session';
import { AddContactsScreen } from '../screens/AddContacts';
import { AlertDetailScreen } from '../screens/AlertDetail';
import { FallDetectionScreen } from '../screens/FallDetection';
import { HomeScreen } from '../screens/Home';
import { InviteRelativeScreen } from '../screens/InviteRelative';
import { PairWatchScreen } from '../screens/PairWatch';
import { RedeemInviteScreen } from '../screens/RedeemInvite';
import { ServerAddressScreen } from '../screens/ServerAddress';
import { SettingsScreen } from '../screens/Settings';
import { SignInScreen } from '../screens/SignIn';
import { SignInCodeScreen } from '../screens/SignInCode';
import { WatchListScreen } from '../screens/WatchList';
import { YourNameScreen } from '../screens/YourName';
import { useMe } from '../services/queries/account';
import { AlertOpener } from './AlertOpener';
import type { SignedInRoutes, SignedOutRoutes } from './routes';

const SignedOut = createNativeStackNavigator<SignedOutRoutes>();
const SignedIn = createNativeStackNavigator<SignedInRoutes>();
const OWN_HEADERS = { headerShown: false };

export function Navigation() {
  const { token } = useSession().server;
  if (!token) return <SignedOutStack />;
  return (
    <LiveProvider token={token}>
      <SignedInStack />
    </LiveProvider>
  );
}

function Container(props: ComponentProps<typeof NavigationContainer<SignedInRoutes>>) {
  const theme = useColorScheme() === 'dark' ? DarkTheme : DefaultTheme;
  return <NavigationContainer {...props} theme={theme} documentTitle={{ enabled: false }} />;
}

function SignedOutStack() {
  const { address } = useSession().server;
  return (
    <Container>
      <SignedOut.Navigator
        screenOptions={OWN_HEADERS}
        initialRouteName={address ? 'SignIn' : 'ServerAddress'}
      >
        <SignedOut.Screen name="SignIn" component={SignInScreen} />
        <SignedOut.Screen name="SignInCode" component={SignInCodeScreen} />
        <SignedOut.Screen name="ServerAddress" component={ServerAddressScreen} />
      </SignedOut.Navigator>
    </Container>
  );
}

function SignedInStack() {
  const navigation = useNavigationContainerRef<SignedInRoutes>();
  const [ready, setReady] = useState(false);
  const needsName = useMe().data?.displayName === '';
  return (
    <Container ref={navigation} onReady={() => setReady(true)}>
      <SignedIn.Navigator screenOptions={OWN_HEADERS}>
        {needsName ? (
          <SignedIn.Screen name="YourName" component={YourNameScreen} />
        ) : (
          <>
            <SignedIn.Screen name="WatchList" component={WatchListScreen} />
            <SignedIn.Screen name="PairWatch" component={PairWatchScreen} />
            <SignedIn.Screen name="AddContacts" component={AddContactsScreen} />
            <SignedIn.Screen name="RedeemInvite" component={RedeemInviteScreen} />
            <SignedIn.Screen name="Home" component={HomeScreen} />
            <SignedIn.Screen name="AlertDetail" component={AlertDetailScreen} />
            <SignedIn.Screen name="Settings" component={SettingsScreen} />
            <SignedIn.Screen name="FallDetection" component={FallDetectionScreen} />
            <SignedIn.Screen name="InviteRelative" component={InviteRelativeScreen} />
          </>
        )}
      </SignedIn.Navigator>
      {ready && !needsName && <AlertOpener navigation={navigation} />}
    </Container>
  );
}
