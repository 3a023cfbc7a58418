export function registerScanRoutes(): void {}
