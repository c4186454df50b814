import pg from 'pg';

// The app abandons a request after 10 s, so a longer wait would serve nobody.
const TIMEOUT_MS = 10_000;
const INVALID_AUTHORIZATION_SQLSTATE_CLASS = '28';

export type Database = pg.Pool;

export function createDatabasePool(databaseUrl: string): Database {
  return new pg.Pool({
    connectionString: databaseUrl,
    connectionTimeoutMillis: TIMEOUT_MS,
    query_timeout: TIMEOUT_MS,
  });
}

function describeConnectionError(error: NodeJS.ErrnoException): string {
  // pg itself raises the SASL error, when the server asks for a password and the URL has none.
  if (
    error.code?.startsWith(INVALID_AUTHORIZATION_SQLSTATE_CLASS) ||
    error.message.startsWith('SASL')
  ) {
    return `PostgreSQL refused the login in DATABASE_URL: ${error.message}`;
  }
  if (error instanceof pg.DatabaseError) {
    return `PostgreSQL refused the connection to DATABASE_URL: ${error.message}`;
  }
  // A host with several addresses fails with an AggregateError, whose message is empty.
  return `PostgreSQL is unreachable at DATABASE_URL: ${error.code ?? error.message}`;
}

/** Runs `callback` on a connection of its own. A connection failure becomes a one-line error. */
export async function withConnection<Result>(
  databaseUrl: string,
  callback: (client: pg.Client) => Promise<Result>,
): Promise<Result> {
  const client = new pg.Client({
    connectionString: databaseUrl,
    connectionTimeoutMillis: TIMEOUT_MS,
  });
  try {
    await client.connect().catch((error: unknown) => {
      throw new Error(describeConnectionError(error as NodeJS.ErrnoException));
    });
    return await callback(client);
  } finally {
    await client.end();
  }
}
