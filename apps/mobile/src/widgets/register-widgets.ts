import { initializeWidgets } from "./native-widgets";

/** Prepares the widgets for rendering while the app is closed. Only the production entry calls it. */
export function registerWidgets(): void {
  void initializeWidgets();
}
