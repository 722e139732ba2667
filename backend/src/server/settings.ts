import { cleanEnv, host, makeValidator, str } from 'envalid';

/** Unlike envalid's own, this takes 0, which asks the system for a free port. */
const port = makeValidator(text => {
  if (/^\d+$/.test(text) && Number(text) <= 65535) return Number(text);
  throw new Error('must be a port number');
});

export interface Settings {
  host: string;
  port: number;
  watchPort: number;
  databaseUrl: string | undefined;
}

/** Throws one error that names every setting that is wrong. */
export function readSettings(environment: NodeJS.ProcessEnv): Settings {
  const env = cleanEnv(
    environment,
    {
      HOST: host({ default: '127.0.0.1' }),
      PORT: port({ default: 3000 }),
      WATCH_PORT: port({ default: 5093 }),
      DATABASE_URL: str({ default: undefined }),
    },
    {
      reporter({ errors }) {
        const problems = Object.entries(errors).map(([name, error]) => `${name}: ${error.message}`);
        if (problems.length > 0) throw new Error(problems.join('\n'));
      },
    },
  );
  return {
    host: env.HOST,
    port: env.PORT,
    watchPort: env.WATCH_PORT,
    databaseUrl: env.DATABASE_URL || undefined,
  };
}
