export { createDocumentsService as createDevDocumentsService } from "@/lib/device/documents";
