import { Refusal } from '@family-sos/backend';
import type { ErrorBody } from '@family-sos/contract';

export type ApiCaller = <Answer>(method: string, path: string, body?: object) => Promise<Answer>;

/** Calls the product's API as a phone would. A refusal is thrown as the same refusal. */
export function apiCaller(url: string, authorization?: string): ApiCaller {
  return async <Answer>(method: string, path: string, body?: object) => {
    const response = await fetch(`${url}/api/${path}`, {
      method,
      headers: { 'content-type': 'application/json', ...(authorization && { authorization }) },
      body: body && JSON.stringify(body),
    });
    const answer: unknown = JSON.parse((await response.text()) || 'null');
    if (response.ok) return answer as Answer;
    const { code, message } = answer as ErrorBody;
    throw new Refusal(code, message);
  };
}
