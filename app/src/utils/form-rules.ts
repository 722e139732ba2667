import type { InputRule } from '@family-sos/contract';

/** Only the server knows every country's numbers, so it judges all but an empty one. */
export const readPhone: InputRule = typed =>
  typed.trim() ? { value: typed } : { problem: 'Enter a phone number.' };

export const PHONE_HINT = 'With the country code, like +44 7700 900123.';

/** The server judges all but an empty one here too. */
export const readTimeZone: InputRule = typed =>
  typed.trim() ? { value: typed } : { problem: 'Enter a city, like London.' };

export const readServerAddress: InputRule = typed => {
  const [, scheme = 'https', rest] =
    /^(?:(https?):\/\/)?((?:[\w.-]+|\[[\da-f:]+\])(?::\d+)?(?:\/[^\s?#]*)?)$/i.exec(typed.trim()) ??
    [];
  return rest
    ? { value: `${scheme.toLowerCase()}://${rest.replace(/(\/api)?\/*$/, '')}` }
    : { problem: 'Enter an address like https://sos.example.org.' };
};
