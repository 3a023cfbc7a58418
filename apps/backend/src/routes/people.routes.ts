export function registerPeopleRoutes(): void {}
