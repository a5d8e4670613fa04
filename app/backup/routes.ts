import type { Registry } from '@/constants/routes';

export type BackupScreens = {
  Backup: undefined;
  BackupImport: undefined;
  CsvExport: undefined;
  ClientImport: undefined;
};
export type BackupSheets = {};

export const backupScreens: Registry<BackupScreens, 'screen'> = {};
export const backupSheets: Registry<BackupSheets, 'sheet'> = {};
