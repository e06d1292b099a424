import { sql } from 'kysely';
import type { Database } from '../database/database.ts';
import { openPostgres } from '../database/postgres.ts';
import { blame } from '../startupError.ts';

/** The PostgreSQL database at `DATABASE_URL`, once it has answered. */
export async function connect(url: string): Promise<Database> {
  try {
    const database = openPostgres(url);
    const { rows } = await sql<{ server_encoding: string }>`show server_encoding`.execute(database.db);
    if (rows[0]?.server_encoding !== 'UTF8') throw new Error('its encoding is not UTF8');
    return database;
  } catch (error) {
    throw blame('DATABASE_URL: cannot use the database', error);
  }
}
