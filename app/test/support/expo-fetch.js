import { Platform } from 'react-native';

/**
 * Node's fetch, ending a broken body as Expo's does. On iOS the read fails. On Android,
 * NativeResponse.kt marks the body as completed after any error, so the read gives what had come.
 */
export function likeExpoFetch(fetch) {
  if (Platform.OS !== 'android') return fetch;
  return async (url, request) => {
    const { status, headers, body } = await fetch(url, request);
    async function read() {
      const chunks = [];
      try {
        for await (const chunk of body ?? []) chunks.push(chunk);
      } catch {
        // The caller is not told.
      }
      return Buffer.concat(chunks);
    }
    return {
      status,
      headers,
      text: async () => (await read()).toString(),
      arrayBuffer: async () => new Uint8Array(await read()).buffer,
    };
  };
}
