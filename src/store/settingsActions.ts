import { settingsSchema, type Settings } from '@/domain/settings';
import { updateDatabase } from './databaseStore';

export function updateSettings(changes: Partial<Settings>): void {
  updateDatabase((database) => ({
    ...database,
    settings: settingsSchema.parse({ ...database.settings, ...changes }),
  }));
}
