import { execFileSync } from "node:child_process";
import { join } from "node:path";
import { registerCSS, setupAllComponents } from "react-native-css-interop/test";

/** Resolves `className` as on a phone. NativeWind skips this step in tests by default. */
export function enableNativeStyles() {
  const css = execFileSync(
    process.execPath,
    [require.resolve("tailwindcss/lib/cli"), "--input", "src/theme/global.css"],
    {
      cwd: join(__dirname, "../.."),
      env: { ...process.env, NATIVEWIND_OS: process.env.EXPO_OS },
      encoding: "utf8",
      stdio: "pipe",
    },
  );
  setupAllComponents();
  registerCSS(css, { inlineRem: 16 });
}
