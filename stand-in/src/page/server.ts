import type { ErrorBody } from '@family-sos/contract';
import type { Overview } from '../controls/overview.js';
import { byId } from './dom.js';

const POLL_MS = 500;
const TOAST_MS = 5000;

let show: (overview: Overview) => void = () => undefined;
let asked = 0;
let shown = 0;
let toastTimer: number | undefined;

export async function control<Answer>(method: string, path: string, body = {}): Promise<Answer> {
  const response = await fetch(`/stand-in/${path}`, {
    method,
    headers: { 'content-type': 'application/json' },
    body: method === 'GET' ? undefined : JSON.stringify(body),
  });
  const answer: unknown = await response.json();
  if (!response.ok) throw new Error((answer as ErrorBody).message);
  return answer as Answer;
}

async function refresh(): Promise<void> {
  const turn = ++asked;
  const overview = await control<Overview>('GET', 'overview').catch(() => null);
  if (turn < shown) return;
  shown = turn;
  byId('unreachable').hidden = overview !== null;
  if (overview) show(overview);
}

/** Shows the stand-in's state now, and whenever it may have changed. */
export function follow(listener: (overview: Overview) => void): void {
  show = listener;
  const poll = () => void refresh().finally(() => setTimeout(poll, POLL_MS));
  poll();
}

function toast(message: string): void {
  byId('toast').textContent = message;
  window.clearTimeout(toastTimer);
  toastTimer = window.setTimeout(() => (byId('toast').textContent = ''), TOAST_MS);
}

/** Runs `action` when the control is used. A string that it returns is shown, as is a failure. */
export function onUse<Control extends HTMLElement>(
  target: Control,
  action: () => Promise<unknown>,
): Control {
  const use = async () => {
    target.ariaBusy = 'true';
    const outcome = await action().catch((error: Error) => error.message);
    toast(typeof outcome === 'string' ? outcome : '');
    target.ariaBusy = 'false';
    await refresh();
  };
  target.addEventListener(
    target instanceof HTMLButtonElement ? 'click' : 'change',
    () => void use(),
  );
  return target;
}
