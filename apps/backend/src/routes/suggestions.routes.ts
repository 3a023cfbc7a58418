export function registerSuggestionRoutes(): void {}
