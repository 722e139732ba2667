import type * as Phone from './storage';

// Each `?phone=<name>` is a phone of its own, so several previews can share one browser.
const phone = new URLSearchParams(location.search).get('phone') ?? 'default';
const storageKey = (key: Phone.SettingKey | 'cache') => `family-sos/${phone}/${key}`;

// `#token=<session token>` signs the preview in.
const handedToken = new URLSearchParams(location.hash.slice(1)).get('token');
if (handedToken) {
  if (handedToken !== localStorage.getItem(storageKey('session-token'))) {
    localStorage.removeItem(storageKey('cache'));
  }
  localStorage.setItem(storageKey('session-token'), handedToken);
  history.replaceState(null, '', location.pathname + location.search);
}
addEventListener('hashchange', () => location.reload());

export const builtInServer: typeof Phone.builtInServer = {
  address: location.origin,
  changeable: false,
};

export const settings: typeof Phone.settings = {
  read: async key => localStorage.getItem(storageKey(key)),
  write: async (key, value) => localStorage.setItem(storageKey(key), value),
  erase: async key => localStorage.removeItem(storageKey(key)),
};

export const cacheFile: typeof Phone.cacheFile = {
  read: async () => localStorage.getItem(storageKey('cache')),
  write: text => localStorage.setItem(storageKey('cache'), text),
  erase: () => localStorage.removeItem(storageKey('cache')),
};
