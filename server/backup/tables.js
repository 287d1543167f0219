import { sql } from 'kysely';

const ROWS_A_PAGE = 200;
const FILES_A_PAGE = 4;

/**
 * The tables of a SQLite database, each after those that it refers to. The same
 * migrations make PostgreSQL's, so a new table joins backups by itself.
 */
export const listTables = async sqlite => {
  const { rows: names } = await sql`
    select name from sqlite_schema
    where type = 'table' and name not like 'kysely_%' and name not like 'sqlite_%'
    order by rowid`.execute(sqlite);

  return Promise.all(
    names.map(async ({ name }) => {
      const { rows: columns } =
        await sql`select * from pragma_table_info(${name}) order by pk`.execute(
          sqlite,
        );
      return {
        name,
        key: columns.filter(({ pk }) => pk > 0).map(column => column.name),
        pageRows: columns.some(({ type }) => type === 'bytea')
          ? FILES_A_PAGE
          : ROWS_A_PAGE,
      };
    }),
  );
};

/** Copies a table a page at a time, so memory does not grow with the database. */
export const copyTable = async (
  from,
  to,
  { name, key, pageRows },
  isWanted = () => true,
) => {
  const columns = sql.join(key.map(column => sql.ref(column)));
  const first = from
    .selectFrom(name)
    .selectAll()
    .orderBy(columns)
    .limit(pageRows);
  let page = await first.execute();
  while (page.length > 0) {
    const wanted = page.filter(isWanted);
    if (wanted.length > 0) {
      await to.insertInto(name).values(wanted).execute();
    }
    const last = page.at(-1);
    page = await first
      .where(sql`(${columns}) > (${sql.join(key.map(column => last[column]))})`)
      .execute();
  }
};
