import type { SignedIn, User } from '@family-sos/contract';
import { QueryClientProvider, type QueryClient } from '@tanstack/react-query';
import { createContext, use, useEffect, useMemo, useState, type ReactNode } from 'react';
import { nameCrashReports } from '../services/crash-reports';
import { createCache } from '../services/queries/cache';
import { keys } from '../services/queries/keys';
import { keepCacheSaved, restoreCache } from '../services/queries/saved-cache';
import { Server } from '../services/server';
import { SignOuts } from '../services/sign-outs';
import { builtInServer, cacheFile, settings } from '../services/storage';

/** Signing in or out replaces both parts, so nothing of one account is left for the next. */
interface Connection {
  server: Server;
  cache: QueryClient;
  /** The server ended the last session, not the person. */
  wasSignedOut?: boolean;
}

interface Session extends Connection {
  begin(signedIn: SignedIn): Promise<void>;
  /** Ends the session on this phone even if the server is gone, or nobody could change servers. */
  end(): Promise<void>;
  signOuts: SignOuts;
  changeAddress(address: string): Promise<void>;
}

const SessionContext = createContext<Session | null>(null);

function connect(address: string, token: string | null): Connection {
  return { server: new Server(address, token), cache: createCache() };
}

async function restore(): Promise<Connection> {
  const [address, token] = await Promise.all([
    settings.read('server-address'),
    settings.read('session-token'),
  ]).catch(() => [null, null] as const);
  const connection = connect(address ?? builtInServer.address, token);
  if (token) await restoreCache(connection.cache, connection.server);
  return connection;
}

export function SessionProvider({ children }: { children: ReactNode }) {
  const [connection, setConnection] = useState<Connection>();
  const [signOuts] = useState(() => new SignOuts());

  useEffect(() => signOuts.keepTrying(), [signOuts]);

  useEffect(() => {
    void restore().then(setConnection);
  }, []);

  useEffect(() => {
    if (!connection?.server.token) return;
    const { server, cache } = connection;
    const stopSaving = keepCacheSaved(cache, server);
    const stopWatching = server.sessionEnded.subscribe(() => {
      stopSaving();
      cacheFile.erase();
      void settings.erase('session-token');
      setConnection({ ...connect(server.address, null), wasSignedOut: !server.signingOut });
    });
    return () => {
      stopSaving();
      stopWatching();
    };
  }, [connection]);

  useEffect(() => {
    if (!connection) return;
    const { cache } = connection;
    const name = () => nameCrashReports(cache.getQueryData<User>(keys.me)?.id);
    name();
    return cache.getQueryCache().subscribe(name);
  }, [connection]);

  const session = useMemo<Session | undefined>(
    () =>
      connection && {
        ...connection,
        async begin({ token, user }) {
          cacheFile.erase();
          await settings.write('session-token', token);
          const next = connect(connection.server.address, token);
          next.cache.setQueryData(keys.me, user);
          setConnection(next);
        },
        signOuts,
        end: () => connection.server.endSession(() => signOuts.add(connection.server)),
        async changeAddress(address) {
          await settings.write('server-address', address);
          setConnection(connect(address, null));
        },
      },
    [connection, signOuts],
  );

  if (!session) return null;
  return (
    <SessionContext value={session}>
      <QueryClientProvider
        key={`${session.server.address} ${session.server.token}`}
        client={session.cache}
      >
        {children}
      </QueryClientProvider>
    </SessionContext>
  );
}

export function useSession(): Session {
  const session = use(SessionContext);
  if (!session) throw new Error('useSession needs a SessionProvider above it');
  return session;
}
