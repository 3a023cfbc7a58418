import { clsx, type ClassValue } from "clsx";
import { extendTailwindMerge } from "tailwind-merge";

const resolveConflicts = extendTailwindMerge({
  // Every `font-*` class selects a font family (see tailwind.config.ts), so they all conflict.
  override: { classGroups: { "font-weight": [] } },
  extend: { theme: { borderRadius: ["hero"] } },
});

/** Joins `classNames`. Of two classes that set the same property, the later one is kept. */
export function mergeClassNames(...classNames: ClassValue[]): string {
  return resolveConflicts(clsx(classNames));
}
