export type WidgetsService = Record<string, never>;

export function createWidgetsService(): WidgetsService {
  return {};
}
