export function registerTastingRoutes(): void {}
