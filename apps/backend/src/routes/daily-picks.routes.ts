export function registerDailyPickRoutes(): void {}
