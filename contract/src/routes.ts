import type {
  Device,
  DeviceRegistration,
  DeviceStatus,
  PhoneCodeRequest,
  PhoneVerificationRequest,
  ProfileChange,
  SignInCodeRequest,
  SignInRequest,
  SignedIn,
  User,
} from './account.js';
import type {
  Alert,
  AlertDetail,
  AlertPage,
  FallOutcomeRequest,
  ReceiptRequest,
  ResolveRequest,
} from './alerts.js';
import type { ChannelStates, ChannelStatus, Health, TextReceiptQuery } from './channels.js';
import type { ContactOrder, EmergencyContact, NamedNumber } from './contacts.js';
import type { ErrorBody } from './errors.js';
import type { FallLevelChoice, FallSensitivity } from './fall-sensitivity.js';
import type { Invite, InviteRedemption, Member, RoleChange, UnusedInvite } from './family.js';
import type { Label } from './label.js';
import type { PhoneBookEntry } from './phone-book.js';
import type { ContactTest, OwnPhoneTest, PhoneTest } from './phone-tests.js';
import type { DayOfPositions, LatestPosition, Position, PositionRequest } from './positions.js';
import { route } from './route-entry.js';
import type { TimeZoneChoice, TimeZoneSearch } from './time-zones.js';
import type {
  Jpeg,
  PairingRequest,
  PhotoUpload,
  Watch,
  WatchChange,
  WatchEvent,
} from './watches.js';

/**
 * Every route, by its method and its path under `/api`. The app's requests, the server's
 * controllers and `/api-docs` all come from here.
 */
export const ROUTES = {
  // The server
  'GET health': route<{ answer: Health }>({
    summary: 'Check that the server can store and send alarms',
    access: 'public',
    status: 200,
    refusals: ['unavailable'],
  }),
  'GET health/channels': route<{ answer: ChannelStates; refusal: ErrorBody & ChannelStates }>({
    summary: 'Check that mail, texts, calls and the push relay work',
    access: 'public',
    status: 200,
    refusals: ['unavailable'],
  }),
  'GET channels': route<{ answer: ChannelStatus }>({
    summary: 'Read which channels this server has, and which are failing',
    access: 'signed-in',
    status: 200,
  }),
  'GET text-receipts/:id': route<{ query: TextReceiptQuery }>({
    summary: "Take Kannel's report on a text. The id is the credential",
    access: 'public',
    status: 200,
    refusals: ['not_found'],
  }),
  'GET time-zones': route<{ query: TimeZoneSearch; answer: TimeZoneChoice[] }>({
    summary: 'Find time zones by city or country, best match first',
    access: 'signed-in',
    status: 200,
  }),

  // Signing in, and the account
  'POST sign-in/codes': route<{ body: SignInCodeRequest }>({
    summary: 'Email a sign-in code',
    access: 'public',
    status: 204,
    refusals: ['too_many_tries', 'unavailable'],
  }),
  'POST sign-in/sessions': route<{ body: SignInRequest; answer: SignedIn }>({
    summary: 'Sign in with an emailed code',
    access: 'public',
    status: 201,
    refusals: ['wrong_code', 'too_many_tries'],
  }),
  'DELETE sign-in/sessions/current': route({
    summary: 'Sign this phone out',
    access: 'signed-in',
    status: 204,
  }),
  'DELETE sign-in/sessions/others': route({
    summary: 'Sign all your other phones out',
    access: 'signed-in',
    status: 204,
  }),
  'GET me': route<{ answer: User }>({
    summary: 'Read your profile',
    access: 'signed-in',
    status: 200,
  }),
  'PATCH me': route<{ body: ProfileChange; answer: User }>({
    summary: 'Change your name or phone number',
    access: 'signed-in',
    status: 200,
  }),
  'DELETE me': route({
    summary: 'Leave every family and delete your account',
    access: 'signed-in',
    status: 204,
    refusals: ['last_owner'],
  }),

  // Reaching a member's phone
  'POST me/phone/codes': route<{ body: PhoneCodeRequest }>({
    summary: 'Send a code to your saved number. You must be in a family',
    access: 'signed-in',
    status: 204,
    refusals: ['not_allowed', 'too_many_tries', 'unavailable'],
  }),
  'POST me/phone/verification': route<{ body: PhoneVerificationRequest; answer: User }>({
    summary: 'Verify your number with that code. You must be in a family',
    access: 'signed-in',
    status: 200,
    refusals: ['wrong_code', 'not_allowed', 'too_many_tries'],
  }),
  'GET me/test-alert': route<{ answer: OwnPhoneTest }>({
    summary: 'Read the newest test of your phone',
    access: 'signed-in',
    status: 200,
  }),
  'POST me/test-alert': route<{ answer: PhoneTest }>({
    summary: 'Start a test of your phone. You must be in a family',
    access: 'signed-in',
    status: 202,
    refusals: ['not_allowed', 'emergency_unresolved', 'too_many_tries'],
  }),
  'GET devices/current': route<{ answer: DeviceStatus }>({
    summary: 'Read whether pushes reach this phone',
    access: 'signed-in',
    status: 200,
  }),
  'PUT devices/current': route<{ body: DeviceRegistration; answer: Device }>({
    summary: 'Register this phone for pushes',
    access: 'signed-in',
    status: 200,
  }),
  'DELETE devices/current': route({
    summary: 'Stop pushes to this phone',
    access: 'signed-in',
    status: 204,
  }),

  // Watches
  'GET watches': route<{ answer: Watch[] }>({
    summary: 'List the watches of your families',
    access: 'signed-in',
    status: 200,
  }),
  'POST watches': route<{ body: PairingRequest; answer: Watch }>({
    summary: 'Pair a watch, and become its owner',
    access: 'signed-in',
    status: 201,
    refusals: ['wrong_code', 'plan_lapsed', 'already_paired', 'too_many_tries'],
  }),
  'POST watches/label-check': route<{ body: Label }>({
    summary: 'Check that a label can be paired, without pairing it',
    access: 'signed-in',
    status: 204,
    refusals: ['wrong_code', 'plan_lapsed', 'already_paired', 'too_many_tries'],
  }),
  'GET watches/:watchId': route<{ answer: Watch }>({
    summary: 'Read a watch',
    access: 'member',
    status: 200,
  }),
  'PATCH watches/:watchId': route<{ body: WatchChange; answer: Watch }>({
    summary: "Change the wearer's details or the low battery level",
    access: 'owner',
    status: 200,
  }),
  'DELETE watches/:watchId': route({
    summary: 'Unpair a watch',
    access: 'owner',
    status: 204,
    refusals: ['emergency_unresolved'],
  }),
  'GET watches/:watchId/photo': route<{ answer: Jpeg }>({
    summary: "Read the wearer's photo",
    access: 'member',
    status: 200,
    refusals: ['not_found'],
  }),
  'PUT watches/:watchId/photo': route<{ body: PhotoUpload; answer: Watch }>({
    summary: "Replace the wearer's photo",
    access: 'owner',
    status: 200,
  }),
  'DELETE watches/:watchId/photo': route({
    summary: "Remove the wearer's photo",
    access: 'owner',
    status: 204,
  }),
  'POST watches/:watchId/call': route<{ answer: Pick<Watch, 'phoneNumber'> }>({
    summary: 'Get the number on which to call the watch',
    access: 'member',
    status: 200,
  }),
  'POST watches/:watchId/find': route({
    summary: 'Make the watch ring',
    access: 'member',
    status: 204,
    refusals: ['watch_offline', 'cooldown'],
  }),

  // Alerts
  'GET watches/:watchId/alerts': route<{ query: AlertPage; answer: Alert[] }>({
    summary: 'List a page of alerts, newest first',
    access: 'member',
    status: 200,
  }),
  'GET watches/:watchId/events': route<{ answer: WatchEvent[] }>({
    summary: 'List recent events, newest first',
    access: 'member',
    status: 200,
  }),
  'GET alerts/:alertId': route<{ answer: AlertDetail }>({
    summary: 'Read an alert with its timeline',
    access: 'member',
    status: 200,
  }),
  'POST alerts/:alertId/claim': route<{ answer: AlertDetail }>({
    summary: 'Say that you are on it. The answer shows whose claim won',
    access: 'member',
    status: 200,
  }),
  'POST alerts/:alertId/release': route<{ answer: AlertDetail }>({
    summary: 'Hand back an alert that you claimed',
    access: 'member',
    status: 200,
    refusals: ['not_allowed'],
  }),
  'POST alerts/:alertId/resolve': route<{ body: ResolveRequest; answer: AlertDetail }>({
    summary: 'Resolve an alert',
    access: 'member',
    status: 200,
    refusals: ['not_allowed', 'newer_alarm', 'not_a_test'],
  }),
  'PUT alerts/:alertId/fall-outcome': route<{ body: FallOutcomeRequest; answer: AlertDetail }>({
    summary: "Mark an alert's fall as real, a false alarm or a test",
    access: 'member',
    status: 200,
    refusals: ['not_a_test'],
  }),
  'POST alerts/:alertId/receipt': route<{ body: ReceiptRequest }>({
    summary: 'Confirm that this phone has shown a push',
    access: 'member',
    status: 204,
  }),

  // Fall sensitivity
  'GET watches/:watchId/fall-sensitivity': route<{ answer: FallSensitivity }>({
    summary: 'Read the chosen level, and whether the watch has confirmed it',
    access: 'member',
    status: 200,
  }),
  'PUT watches/:watchId/fall-sensitivity': route<{
    body: FallLevelChoice;
    answer: FallSensitivity;
  }>({
    summary: 'Choose a level, which is pending until the watch confirms it',
    access: 'owner',
    status: 200,
  }),
  'POST watches/:watchId/fall-sensitivity/test': route<{ answer: FallSensitivity }>({
    summary: 'Start a fall test',
    access: 'owner',
    status: 200,
    refusals: ['plan_lapsed', 'emergency_unresolved', 'fall_detection_off', 'watch_offline'],
  }),
  'DELETE watches/:watchId/fall-sensitivity/test': route<{ answer: FallSensitivity }>({
    summary: 'Stop a fall test, with no result',
    access: 'owner',
    status: 200,
  }),

  // Positions
  'GET watches/:watchId/positions': route<{ query: DayOfPositions; answer: Position[] }>({
    summary: 'List the positions of one day, oldest first',
    access: 'member',
    status: 200,
    refusals: ['plan_lapsed'],
  }),
  'GET watches/:watchId/positions/latest': route<{ answer: LatestPosition }>({
    summary: 'Read the newest position',
    access: 'member',
    status: 200,
  }),
  'POST watches/:watchId/locate': route<{ answer: PositionRequest }>({
    summary: 'Ask the watch for a fresh position',
    access: 'member',
    status: 200,
  }),

  // Emergency contacts
  'GET watches/:watchId/contacts': route<{ answer: EmergencyContact[] }>({
    summary: 'List the emergency contacts, in the order in which they are called',
    access: 'member',
    status: 200,
  }),
  'POST watches/:watchId/contacts': route<{ body: NamedNumber; answer: EmergencyContact }>({
    summary: 'Add an emergency contact',
    access: 'member',
    status: 201,
    refusals: ['duplicate', 'list_full'],
  }),
  'PUT watches/:watchId/contacts/order': route<{ body: ContactOrder; answer: EmergencyContact[] }>({
    summary: 'Reorder the emergency contacts',
    access: 'member',
    status: 200,
    refusals: ['list_changed'],
  }),
  'PATCH watches/:watchId/contacts/:contactId': route<{
    body: Partial<NamedNumber>;
    answer: EmergencyContact;
  }>({
    summary: 'Edit an emergency contact',
    access: 'member',
    status: 200,
    refusals: ['duplicate'],
  }),
  'DELETE watches/:watchId/contacts/:contactId': route({
    summary: 'Delete an emergency contact',
    access: 'member',
    status: 204,
  }),
  'GET watches/:watchId/contact-tests': route<{ answer: ContactTest[] }>({
    summary: 'List the newest test of each contact',
    access: 'member',
    status: 200,
  }),
  'POST watches/:watchId/contacts/:contactId/test': route<{ answer: ContactTest }>({
    summary: "Start a test of a contact's number",
    access: 'member',
    status: 202,
    refusals: ['emergency_unresolved', 'too_many_tries', 'unavailable'],
  }),

  // The watch's phone book
  'GET watches/:watchId/phone-book': route<{ answer: PhoneBookEntry[] }>({
    summary: 'List the phone book',
    access: 'member',
    status: 200,
  }),
  'POST watches/:watchId/phone-book': route<{ body: NamedNumber; answer: PhoneBookEntry }>({
    summary: 'Add a phone book entry',
    access: 'member',
    status: 201,
    refusals: ['duplicate', 'list_full'],
  }),
  'POST watches/:watchId/phone-book/callers': route<{ answer: PhoneBookEntry[] }>({
    summary: 'Add your own number and the emergency contacts to the phone book',
    access: 'member',
    status: 200,
    refusals: ['list_full'],
  }),
  'POST watches/:watchId/phone-book/retry': route({
    summary: 'Send the phone book to the watch again',
    access: 'member',
    status: 204,
  }),
  'PATCH watches/:watchId/phone-book/:entryId': route<{
    body: Partial<NamedNumber>;
    answer: PhoneBookEntry;
  }>({
    summary: 'Edit a phone book entry',
    access: 'member',
    status: 200,
    refusals: ['duplicate'],
  }),
  'DELETE watches/:watchId/phone-book/:entryId': route({
    summary: 'Delete a phone book entry',
    access: 'member',
    status: 204,
  }),

  // The family
  'GET watches/:watchId/members': route<{ answer: Member[] }>({
    summary: 'List the family',
    access: 'member',
    status: 200,
  }),
  'PATCH watches/:watchId/members/:userId': route<{ body: RoleChange; answer: Member }>({
    summary: "Change a member's role",
    access: 'owner',
    status: 200,
    refusals: ['last_owner'],
  }),
  'DELETE watches/:watchId/members/:userId': route({
    summary: 'Leave the family or, as an owner, remove someone else',
    access: 'member',
    status: 204,
    refusals: ['not_allowed', 'last_owner'],
  }),
  'GET watches/:watchId/invites': route<{ answer: UnusedInvite[] }>({
    summary: 'List the invites that still work',
    access: 'owner',
    status: 200,
  }),
  'POST watches/:watchId/invites': route<{ answer: Invite }>({
    summary: 'Make an invite',
    access: 'owner',
    status: 201,
    refusals: ['too_many_tries'],
  }),
  'DELETE watches/:watchId/invites/:inviteId': route({
    summary: 'Cancel an invite',
    access: 'owner',
    status: 204,
    refusals: ['list_changed'],
  }),
  'POST invites/redeem': route<{ body: InviteRedemption; answer: Watch }>({
    summary: 'Join a family with an invite',
    access: 'signed-in',
    status: 200,
    refusals: ['wrong_code', 'too_many_tries'],
  }),
};

export type Routes = typeof ROUTES;
