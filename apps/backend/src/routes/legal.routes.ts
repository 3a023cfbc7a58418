export function registerLegalRoutes(): void {}
