import {
  DarkTheme,
  DefaultTheme,
  NavigationContainer,
  useNavigationContainerRef,
} from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useState, type ComponentProps } from 'react';
import { useColorScheme } from 'react-native';
import { EmergencyStrips } from '../components/alert/EmergencyStrips';
import { UrgentNews } from '../components/ui/urgent-news';
import { useSession } from '../contexts/session';
import { AccountScreen } from '../screens/Account';
import { AddContactsScreen } from '../screens/AddContacts';
import { AlertDetailScreen } from '../screens/AlertDetail';
import { ContactFormScreen } from '../screens/ContactForm';
import { ContactsScreen } from '../screens/Contacts';
import { FallDetectionScreen } from '../screens/FallDetection';
import { FamilyScreen } from '../screens/Family';
import { HistoryScreen } from '../screens/History';
import { HomeScreen } from '../screens/Home';
import { InviteRelativeScreen } from '../screens/InviteRelative';
import { PairWatchScreen } from '../screens/PairWatch';
import { PhoneBookScreen } from '../screens/PhoneBook';
import { PhoneBookFormScreen } from '../screens/PhoneBookForm';
import { RedeemInviteScreen } from '../screens/RedeemInvite';
import { SaveNumberScreen } from '../screens/SaveNumber';
import { ServerAddressScreen } from '../screens/ServerAddress';
import { SettingsScreen } from '../screens/Settings';
import { SignInScreen } from '../screens/SignIn';
import { SignInCodeScreen } from '../screens/SignInCode';
import { WatchListScreen } from '../screens/WatchList';
import { WearerDetailsScreen } from '../screens/WearerDetails';
import { YourNameScreen } from '../screens/YourName';
import { YourNumberScreen } from '../screens/YourNumber';
import { YourPhoneScreen } from '../screens/YourPhone';
import { useMe } from '../services/queries/account';
import { AlertOpener } from './AlertOpener';
import type { SignedInRoutes, SignedOutRoutes } from './routes';

const SignedOut = createNativeStackNavigator<SignedOutRoutes>();
const SignedIn = createNativeStackNavigator<SignedInRoutes>();
const OWN_HEADERS = { headerShown: false };
const EMERGENCIES = <EmergencyStrips />;

export function Navigation() {
  return useSession().server.token ? <SignedInStack /> : <SignedOutStack />;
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
      <UrgentNews value={!needsName && EMERGENCIES}>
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
              <SignedIn.Screen name="History" component={HistoryScreen} />
              <SignedIn.Screen name="Contacts" component={ContactsScreen} />
              <SignedIn.Screen name="ContactForm" component={ContactFormScreen} />
              <SignedIn.Screen name="PhoneBook" component={PhoneBookScreen} />
              <SignedIn.Screen name="PhoneBookForm" component={PhoneBookFormScreen} />
              <SignedIn.Screen name="Family" component={FamilyScreen} />
              <SignedIn.Screen name="Account" component={AccountScreen} />
              <SignedIn.Screen name="YourNumber" component={YourNumberScreen} />
              <SignedIn.Screen name="YourPhone" component={YourPhoneScreen} />
              <SignedIn.Screen name="SaveNumber" component={SaveNumberScreen} />
              <SignedIn.Screen name="WearerDetails" component={WearerDetailsScreen} />
            </>
          )}
        </SignedIn.Navigator>
      </UrgentNews>
      {ready && !needsName && <AlertOpener navigation={navigation} />}
    </Container>
  );
}
