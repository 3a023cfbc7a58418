export function registerShopRoutes(): void {}
