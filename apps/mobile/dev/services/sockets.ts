// The browser has the same WebSocket API as React Native.
export { createSocketsService as createDevSocketsService } from "../../src/lib/device/sockets";
