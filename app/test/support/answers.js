const answers = new Map();
const realFetch = globalThis.fetch;

/** Until the test ends, answers a path of the API with what the stand-in cannot be made to say. */
export function answerInstead(path, status, body) {
  answers.set(path, { status, body });
  globalThis.fetch = async (url, request) => {
    const given = answers.get(String(url).split('/api/')[1]);
    if (!given) return realFetch(url, request);
    const text = async () => JSON.stringify(given.body);
    return { status: given.status, headers: new Map(), text };
  };
}

afterEach(() => {
  answers.clear();
  globalThis.fetch = realFetch;
});
