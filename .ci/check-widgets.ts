import { existsSync, readFileSync } from "node:fs";
import { join } from "node:path";

// Checks the native projects that `expo prebuild --no-install` generated in the given directory.

const WIDGET_NAMES = ["WineOfTheDay", "MyCellar", "DrinkingWindow"];
const FONT_NAMES = ["Fraunces_600SemiBold", "Inter_400Regular", "Inter_600SemiBold"];
const APPLICATION_ID = "app.corkwell.mobile";
const IOS_EXTENSION_DIRECTORY = "ios/ExpoWidgetsTarget";
const ANDROID_SOURCE_DIRECTORY = "android/app/src/main";

const projectDirectory = process.argv[2] ?? "apps/mobile";

function assertFileContains(relativePath: string, ...expectedTexts: string[]): void {
  const path = join(projectDirectory, relativePath);
  if (!existsSync(path)) throw new Error(`${path} was not generated`);
  const content = readFileSync(path, "utf8");
  const missingText = expectedTexts.find((text) => !content.includes(text));
  if (missingText) throw new Error(`${path} does not contain ${missingText}`);
}

function checkIosWidget(name: string): void {
  assertFileContains(
    `${IOS_EXTENSION_DIRECTORY}/${name}.swift`,
    `struct ${name}: Widget`,
    ".supportedFamilies([.systemSmall, .systemMedium])",
  );
  assertFileContains(`${IOS_EXTENSION_DIRECTORY}/index.swift`, `${name}()`);
  assertFileContains("ios/Corkwell.xcodeproj/project.pbxproj", `${name}.swift in Sources`);
}

function checkAndroidWidget(name: string): void {
  const providerName = `widgetprovider_${name.toLowerCase()}`;
  assertFileContains(
    `${ANDROID_SOURCE_DIRECTORY}/AndroidManifest.xml`,
    `.widget.${name}"`,
    `@xml/${providerName}`,
  );
  assertFileContains(
    `${ANDROID_SOURCE_DIRECTORY}/java/${APPLICATION_ID.replaceAll(".", "/")}/widget/${name}.java`,
    `class ${name} extends RNWidgetProvider`,
  );
  assertFileContains(
    `${ANDROID_SOURCE_DIRECTORY}/res/xml/${providerName}.xml`,
    'android:resizeMode="horizontal"',
    'android:updatePeriodMillis="1800000"',
  );
}

function checkSharedConfiguration(): void {
  const appGroup = `group.${APPLICATION_ID}`;
  assertFileContains("ios/Corkwell/Corkwell.entitlements", appGroup);
  assertFileContains(`${IOS_EXTENSION_DIRECTORY}/ExpoWidgetsTarget.entitlements`, appGroup);
  assertFileContains("ios/Corkwell/Info.plist", appGroup, "<string>corkwell</string>");
  assertFileContains(
    `${ANDROID_SOURCE_DIRECTORY}/AndroidManifest.xml`,
    'android:scheme="corkwell"',
  );
  for (const fontName of FONT_NAMES)
    assertFileContains(`${ANDROID_SOURCE_DIRECTORY}/assets/fonts/${fontName}.ttf`);
}

for (const name of WIDGET_NAMES) {
  checkIosWidget(name);
  checkAndroidWidget(name);
}
checkSharedConfiguration();
console.log(`${projectDirectory}: ${WIDGET_NAMES.join(", ")} are generated for iOS and Android`);
