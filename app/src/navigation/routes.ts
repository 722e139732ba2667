import type { RouteProp } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';

type ForWatch = { watchId: string };

export type SignedOutRoutes = {
  SignIn: undefined;
  SignInCode: { email: string };
  ServerAddress: undefined;
};

export type SignedInRoutes = {
  YourName: undefined;
  WatchList: undefined;
  PairWatch: undefined;
  AddContacts: ForWatch;
  RedeemInvite: undefined;
  Home: ForWatch;
  /** `headline` is the title of an emergency's push, to show until more is known. */
  AlertDetail: ForWatch & { alertId: string; headline?: string };
  Settings: ForWatch;
  FallDetection: ForWatch;
  InviteRelative: ForWatch;
  History: ForWatch;
  Contacts: ForWatch;
  ContactForm: ForWatch & { contactId?: string };
  PhoneBook: ForWatch;
  PhoneBookForm: ForWatch & { entryId?: string };
  Family: ForWatch;
  Account: undefined;
  YourNumber: undefined;
  YourPhone: undefined;
  SaveNumber: ForWatch;
  WearerDetails: ForWatch;
};

export type SignedInRoute = {
  [Name in keyof SignedInRoutes]: RouteProp<SignedInRoutes, Name>;
}[keyof SignedInRoutes];

type Routes = SignedOutRoutes & SignedInRoutes;

export type ScreenProps<Name extends keyof Routes> = NativeStackScreenProps<Routes, Name>;

// Types `useNavigation()` everywhere.
declare global {
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type
    interface RootParamList extends Routes {}
  }
}
