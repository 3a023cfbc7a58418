import {
  BEARER_SUBPROTOCOL,
  type ClientMessage,
  type ServerMessage,
} from "@corkwell/schemas/tasting-events";
import { randomUUID } from "node:crypto";
import { once } from "node:events";
import { WebSocket } from "ws";
import type { ApiClient } from "./api-client";

type MessageType = ServerMessage["type"];
type MessageOf<Type extends MessageType> = Extract<ServerMessage, { type: Type }>;

/** One member's socket in one tasting, for tests and benchmarks. It records every message. */
export class RoomSocket {
  readonly messages: ServerMessage[] = [];
  private readonly waiters = new Set<() => void>();

  constructor(
    readonly socket: WebSocket,
    private readonly tastingId: string,
  ) {
    const notifyWaiters = (): void => this.waiters.forEach((waiter) => waiter());
    socket.on("message", (data) => {
      this.messages.push(JSON.parse(String(data)));
      notifyWaiters();
    });
    socket.on("close", notifyWaiters).on("error", notifyWaiters);
  }

  listMessages<Type extends MessageType>(...types: Type[]): MessageOf<Type>[] {
    return this.messages.filter((message): message is MessageOf<Type> =>
      types.includes(message.type as Type),
    );
  }

  /** Resolves with the first matching message, past or future. Rejects if the socket closes. */
  waitForMessage<Type extends MessageType>(
    type: Type,
    isMatch: (message: MessageOf<Type>) => boolean = () => true,
  ): Promise<MessageOf<Type>> {
    return this.waitUntilFound(() => this.listMessages(type).find(isMatch));
  }

  /** Resolves with the `ack` or `error` reply. */
  sendMessage(
    type: ClientMessage["type"],
    fields: object = {},
  ): Promise<MessageOf<"ack" | "error">> {
    const message = { type, tastingId: this.tastingId, eventId: randomUUID(), ...fields };
    const earlierReplyCount = this.listMessages("ack", "error").length;
    this.socket.send(JSON.stringify(message));
    return this.waitUntilFound(() =>
      this.listMessages("ack", "error")
        .slice(earlierReplyCount)
        .find(({ eventId }) => eventId === message.eventId),
    );
  }

  /** Like `sendMessage`, and throws on an `error` reply. */
  async runCommand(type: ClientMessage["type"], fields?: object): Promise<void> {
    const reply = await this.sendMessage(type, fields);
    if (reply.type === "error")
      throw new Error(`${type} failed with ${reply.code}: ${reply.message}`);
  }

  private waitUntilFound<Result>(findResult: () => Result | undefined): Promise<Result> {
    return new Promise((resolve, reject) => {
      const checkResult = (): void => {
        const result = findResult();
        if (!result && this.socket.readyState === WebSocket.OPEN) return;
        this.waiters.delete(checkResult);
        if (result) resolve(result);
        else reject(new Error("The socket closed before the expected message arrived"));
      };
      this.waiters.add(checkResult);
      checkResult();
    });
  }
}

export async function openRoomSocket(
  backendUrl: string,
  client: ApiClient,
  tastingId: string,
  options?: WebSocket.ClientOptions,
): Promise<RoomSocket> {
  const protocols = [BEARER_SUBPROTOCOL, client.session.accessToken];
  const socket = new WebSocket(`${backendUrl}/ws`, protocols, options);
  await once(socket, "open");
  return new RoomSocket(socket, tastingId);
}

export async function joinRoomSocket(
  ...parameters: Parameters<typeof openRoomSocket>
): Promise<RoomSocket> {
  const roomSocket = await openRoomSocket(...parameters);
  await roomSocket.runCommand("join");
  return roomSocket;
}
