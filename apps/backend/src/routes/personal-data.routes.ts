export function registerPersonalDataRoutes(): void {}
