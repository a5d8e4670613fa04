import type { Registry } from '@/constants/routes';

export type ClientsScreens = { ClientDetail: { clientId: string } };
export type ClientsSheets = { ClientEditor: { clientId?: string } };

export const clientsScreens: Registry<ClientsScreens, 'screen'> = {};
export const clientsSheets: Registry<ClientsSheets, 'sheet'> = {};
