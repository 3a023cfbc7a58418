export function registerWishlistRoutes(): void {}
