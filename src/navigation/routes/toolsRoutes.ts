import type { RouteTable } from '../routeTypes';

export type ReaderParams = { surah: string; ayah?: string };

export type ToolsRouteParams = {
  Tools: undefined;
  /** The parameters choose the text that a wide screen shows beside the lists. */
  Quran: Partial<ReaderParams> | undefined;
  QuranReader: ReaderParams;
  Qibla: undefined;
  Tasbih: undefined;
  TasbihHistory: undefined;
};

const TOOL_ROUTE = { access: 'public', tab: 'Tools' } as const;

export const TOOLS_ROUTES: RouteTable<ToolsRouteParams> = {
  Tools: {
    ...TOOL_ROUTE,
    path: 'tools',
    titleKey: 'tools.title',
    loadScreen: async () => (await import('../../screens/tools/ToolsScreen')).ToolsScreen,
  },
  Quran: {
    ...TOOL_ROUTE,
    path: 'quran',
    titleKey: 'tools.quran.title',
    preloadedRouteName: 'QuranReader',
    loadScreen: async () => (await import('../../screens/tools/quran/QuranScreen')).QuranScreen,
  },
  QuranReader: {
    ...TOOL_ROUTE,
    path: 'quran/:surah',
    titleKey: 'tools.quran.title',
    loadScreen: async () =>
      (await import('../../screens/tools/quran/QuranReaderScreen')).QuranReaderScreen,
  },
  Qibla: {
    ...TOOL_ROUTE,
    path: 'qibla',
    titleKey: 'tools.qibla.title',
    loadScreen: async () => (await import('../../screens/tools/qibla/QiblaScreen')).QiblaScreen,
  },
  Tasbih: {
    ...TOOL_ROUTE,
    path: 'tasbih',
    titleKey: 'tools.tasbih.title',
    loadScreen: async () => (await import('../../screens/tools/tasbih/TasbihScreen')).TasbihScreen,
  },
  TasbihHistory: {
    ...TOOL_ROUTE,
    path: 'tasbih/history',
    titleKey: 'tools.history.title',
    loadScreen: async () =>
      (await import('../../screens/tools/tasbih/TasbihHistoryScreen')).TasbihHistoryScreen,
  },
};
