export function registerFollowRoutes(): void {}
