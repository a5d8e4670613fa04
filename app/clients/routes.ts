import type { Registry } from '@/constants/routes';

import { ClientDetailScreen } from './client-detail-screen';
import { ClientEditorSheet } from './client-editor-sheet';
import { MemoEditorSheet } from './memo-editor-sheet';
import { VisitEditorSheet } from './visit-editor-sheet';

export type ClientsScreens = { ClientDetail: { clientId: string } };
export type ClientsSheets = {
  ClientEditor: { clientId?: string };
  MemoEditor: { clientId: string; memoId?: string };
  VisitEditor: { clientId: string; visitId?: string };
};

export const clientsScreens: Registry<ClientsScreens, 'screen'> = { ClientDetail: () => ClientDetailScreen };
export const clientsSheets: Registry<ClientsSheets, 'sheet'> = {
  ClientEditor: () => ClientEditorSheet,
  MemoEditor: () => MemoEditorSheet,
  VisitEditor: () => VisitEditorSheet,
};
