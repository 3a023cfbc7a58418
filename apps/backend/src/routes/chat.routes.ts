export function registerChatRoutes(): void {}
