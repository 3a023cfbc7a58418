import type { ApiRequest } from "../api/transport";
import type { QueueEntry } from "./operations";
import type { SyncTransport } from "./sync-transport";

/** Every request is safe to replay: it carries the id of the entry or of the row that it creates. */
export async function sendEntry(transport: SyncTransport, entry: QueueEntry): Promise<void> {
  const { id: operationId, createdAt, operation } = entry;
  const editMetadata = { operationId, updatedAt: createdAt };
  const sendRequest = (method: ApiRequest["method"], path: string, body?: object): Promise<void> =>
    transport.request({ method, path, body, isRepeatable: true });

  switch (operation.type) {
    case "create_bottle":
      return sendRequest("POST", "/bottles", {
        ...operation.fields,
        id: operation.bottleId,
        createdAt,
      });
    case "update_bottle":
      return sendRequest("PATCH", `/bottles/${operation.bottleId}`, {
        ...operation.fields,
        ...editMetadata,
      });
    case "delete_bottle":
      return sendRequest("DELETE", `/bottles/${operation.bottleId}`);
    case "add_stock":
      return sendRequest("POST", `/bottles/${operation.bottleId}/additions`, {
        operationId,
        quantity: operation.quantity,
        addedAt: createdAt,
      });
    case "move_stock": {
      const { type, bottleId, ...move } = operation;
      return sendRequest("POST", `/bottles/${bottleId}/moves`, {
        ...move,
        operationId,
        movedAt: createdAt,
      });
    }
    case "upload_photo": {
      const labelImageKey = await transport.uploadPhoto(operation.photoUri);
      return sendRequest("PATCH", `/bottles/${operation.bottleId}`, {
        labelImageKey,
        ...editMetadata,
      });
    }
    case "create_place":
    case "rename_place":
      return sendRequest("PUT", `/places/${operation.placeId}`, {
        name: operation.name,
        ...editMetadata,
      });
    case "delete_place":
      return sendRequest("DELETE", `/places/${operation.placeId}`);
    case "open_bottle":
      return sendRequest("POST", "/openings", {
        id: operation.openingId,
        bottleId: operation.bottleId,
        participantIds: operation.participants.map(({ id }) => id),
        placeId: operation.placeId,
        openedAt: createdAt,
      });
    case "rate_opening": {
      const { openingId, score, note } = operation;
      return sendRequest("PUT", `/openings/${openingId}/rating`, { score, note, ...editMetadata });
    }
    case "undo_opening":
      return sendRequest("POST", `/openings/${operation.openingId}/undo`, { undoneAt: createdAt });
  }
}
