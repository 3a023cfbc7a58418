export function registerFeedRoutes(): void {}
