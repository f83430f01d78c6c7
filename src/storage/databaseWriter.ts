import partition from 'lodash/partition';
import type { Database } from '@/domain/database';
import { diffDatabases } from './diffDatabases';
import { DOCUMENT_KEYS } from './documentKeys';
import type { StoredData } from './readDatabase';
import { LOG_KEY, type TransactionLog } from './transactionLog';

/**
 * Stores `database`, or a later version passed in the meantime, as one transaction. Writes run in
 * order. After a rejection, the next call includes the changes that were not stored.
 */
export type DatabaseWriter = (database: Database) => Promise<void>;

export function createDatabaseWriter(
  log: TransactionLog,
  storedData: Omit<StoredData, 'archivedRecords'>,
  createId: () => string,
): DatabaseWriter {
  let { database: storedDatabase, damagedRecords } = storedData;
  let latestDatabase = storedDatabase;
  let lastWrite = Promise.resolve();

  async function commitChanges(database: Database): Promise<void> {
    const changes = diffDatabases(storedDatabase, database);
    const [overwrittenRecords, remainingRecords] = partition(
      damagedRecords,
      ({ key }) => key in changes || key === LOG_KEY,
    );
    for (const record of overwrittenRecords) {
      changes[DOCUMENT_KEYS.getDamagedRecordKey(createId())] = record;
    }
    await log.commit(changes);
    storedDatabase = database;
    damagedRecords = remainingRecords;
  }

  async function writeLatestDatabase(): Promise<void> {
    if (latestDatabase !== storedDatabase) await commitChanges(latestDatabase);
    await log.checkpointIfDue();
  }

  return (database) => {
    latestDatabase = database;
    lastWrite = lastWrite.then(writeLatestDatabase, writeLatestDatabase);
    return lastWrite;
  };
}
