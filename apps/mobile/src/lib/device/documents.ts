export type DocumentsService = Record<string, never>;

export function createDocumentsService(): DocumentsService {
  return {};
}
