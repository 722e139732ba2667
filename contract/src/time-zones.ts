export interface TimeZoneSearch {
  /** A city or a country, or the start of one. */
  search: string;
}

export interface TimeZoneChoice {
  timeZone: string;
  city: string;
  /** What tells it from other cities of that name, such as "California, United States". */
  region: string;
  /** As it is now. */
  utcOffsetMinutes: number;
}

/** Zones that have been renamed, with the name that `Intl` may still give or expect. */
export const FORMER_ZONE_NAMES: Record<string, string> = {
  'Africa/Asmara': 'Africa/Asmera',
  'America/Atikokan': 'America/Coral_Harbour',
  'America/Nuuk': 'America/Godthab',
  'Asia/Ho_Chi_Minh': 'Asia/Saigon',
  'Asia/Kathmandu': 'Asia/Katmandu',
  'Asia/Kolkata': 'Asia/Calcutta',
  'Asia/Yangon': 'Asia/Rangoon',
  'Atlantic/Faroe': 'Atlantic/Faeroe',
  'Europe/Kyiv': 'Europe/Kiev',
  'Pacific/Chuuk': 'Pacific/Truk',
  'Pacific/Kanton': 'Pacific/Enderbury',
  'Pacific/Pohnpei': 'Pacific/Ponape',
};

export function currentZoneName(timeZone: string): string {
  return Object.entries(FORMER_ZONE_NAMES).find(([, old]) => old === timeZone)?.[0] ?? timeZone;
}

/** "New York" for America/New_York. */
export function cityOfZone(timeZone: string): string {
  return currentZoneName(timeZone).replace(/.*\//, '').replaceAll('_', ' ');
}
