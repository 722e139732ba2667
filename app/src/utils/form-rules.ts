import type { InputRule } from '@family-sos/contract';

/** Only the server knows every country's numbers and zones, so it judges all but an empty one. */
function filledIn(problem: string): InputRule {
  return typed => (typed.trim() ? { value: typed } : { problem });
}

export const readPhone = filledIn('Enter a phone number.');
export const readTimeZone = filledIn('Choose a place from the list.');

export const PHONE_HINT = 'With the country code, like +44 7700 900123.';

export const readServerAddress: InputRule = typed => {
  const [, scheme = 'https', rest] =
    /^(?:(https?):\/\/)?((?:[\w.-]+|\[[\da-f:]+\])(?::\d+)?(?:\/[^\s?#]*)?)$/i.exec(typed.trim()) ??
    [];
  return rest
    ? { value: `${scheme.toLowerCase()}://${rest.replace(/(\/api)?\/*$/, '')}` }
    : { problem: 'Enter an address like https://sos.example.org.' };
};
