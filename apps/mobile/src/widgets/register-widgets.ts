/** Registers the widgets' background handlers. Only the production entry calls it. */
export function registerWidgets(): void {}
