/**
 * The folders of `src`, lowest first, each with the tables that it owns. The lint holds the code to
 * this list: a folder imports only the folders before it, reads only their tables and its own,
 * and writes only its own.
 */
export const FOLDERS = {
  '1-base/log': [],
  '1-base/clock': [],
  '1-base/http': [],
  '1-base/catalogue': [],
  '1-base/database': ['notes'],
  '1-base/jobs': ['jobs', 'workers', 'downtimes'],

  '2-links/watch-link': [],
  '2-links/channels': ['channelStates'],
  '2-links/telephony': ['lineRequests'],

  '3-people/phone-test-results': ['phoneTests'],
  '3-people/sign-in': ['users', 'sessions', 'oneTimeCodes', 'rateLimits'],
  '3-people/watch-records': ['watches', 'memberships', 'watchEvents'],
  '3-people/notifications': ['devices', 'pushes'],
  '3-people/phone-verification': [],

  '4-features/time-zones': [],
  '4-features/positions': ['positions', 'addresses', 'routers', 'locatorAnswers'],
  '4-features/number-lists': [],
  '4-features/contacts': ['contacts'],
  '4-features/phone-book': ['phoneBookEntries', 'phoneBookSlots'],
  '4-features/fall-sensitivity': ['fallSettings', 'fallChanges', 'fallTests'],

  '5-alerting/alerts': ['alerts', 'timelineLines'],
  '5-alerting/escalation': ['alertSteps'],
  '5-alerting/watch-health': [],
  '5-alerting/warnings': ['sentWarnings'],
  '5-alerting/phone-tests': [],

  '6-top/fall-detection': [],
  '6-top/watches': ['photos'],
  '6-top/family': ['invites'],
  '6-top/reports': [],
  '6-top/operator': [],
  '6-top/api-docs': [],
  '6-top/server': [],
};
