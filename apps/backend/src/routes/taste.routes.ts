export function registerTasteRoutes(): void {}
