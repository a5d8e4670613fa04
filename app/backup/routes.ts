import type { Registry } from '@/constants/routes';

import { BackupImportScreen } from './backup-import-screen';
import { BackupScreen } from './backup-screen';
import { ClientImportScreen } from './client-import-screen';
import { CsvExportScreen } from './csv-export-screen';

export type BackupScreens = {
  Backup: undefined;
  BackupImport: undefined;
  CsvExport: undefined;
  ClientImport: undefined;
};
export type BackupSheets = {};

export const backupScreens: Registry<BackupScreens, 'screen'> = {
  Backup: () => BackupScreen,
  BackupImport: () => BackupImportScreen,
  CsvExport: () => CsvExportScreen,
  ClientImport: () => ClientImportScreen,
};
export const backupSheets: Registry<BackupSheets, 'sheet'> = {};
