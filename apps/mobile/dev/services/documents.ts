import type { DocumentsService } from "@/lib/device/documents";

export function createDevDocumentsService(): DocumentsService {
  return {};
}
