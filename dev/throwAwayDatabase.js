import { randomUUID } from 'node:crypto';
import pg from 'pg';

const run = async (connectionString, statement) => {
  const client = new pg.Client({ connectionString });
  await client.connect();
  await client.query(statement).finally(() => client.end());
};

/**
 * An empty database on the PostgreSQL server that TEST_DATABASE_URL names.
 * Without one `url` is empty, which as DATABASE_URL means SQLite.
 */
export const createThrowAwayDatabase = async (
  serverUrl = process.env.TEST_DATABASE_URL,
) => {
  if (!serverUrl) {
    return { url: '', discard: async () => {} };
  }
  const name = `streamside_test_${randomUUID().replaceAll('-', '')}`;
  await run(serverUrl, `create database ${name}`);
  return {
    url: Object.assign(new URL(serverUrl), { pathname: `/${name}` }).href,
    discard: () =>
      run(serverUrl, `drop database if exists ${name} with (force)`),
  };
};
