import { dirname, join } from "node:path";
import { runInNewContext } from "node:vm";
import { AppRegistry, NativeModules, Platform } from "react-native";
import { PALETTES } from "@/theme/tokens";
import { buildWidgetTimeline, getCurrentEntry } from "@/widgets/widget-timeline";
import { WIDGET_NAMES } from "@/widgets/widget-types";
import { createDailyPick, createStock } from "./support/today-fixtures";

const mockIosWidgets = {};
jest.mock("expo-widgets", () => ({
  createWidget(name, layout) {
    mockIosWidgets[name] = { layout, entries: [] };
    return {
      getTimeline: async () => mockIosWidgets[name].entries,
      updateTimeline: (entries) => Object.assign(mockIosWidgets[name], { entries }),
    };
  },
}));
jest.mock("@react-native-async-storage/async-storage", () =>
  require("@react-native-async-storage/async-storage/jest/async-storage-mock"),
);

const NOW = new Date(2027, 0, 8, 12);
const EXPIRY_TIME = new Date(2027, 0, 9, 6);
const PICK = createDailyPick({ date: "2027-01-08", expiresAt: EXPIRY_TIME.toISOString() });
const ACCOUNT_DATA = { pick: PICK, bottles: createStock(2027) };

/** Evaluates the stored source text with only the globals that the widget extension defines. */
function renderIosWidget(name: string, isMedium: boolean, colorScheme: string) {
  const { layout, entries } = mockIosWidgets[name];
  const componentNames = Object.keys(require("@expo/ui/swift-ui"));
  const renderLayout = runInNewContext(`(${layout})`, {
    ...Object.fromEntries(componentNames.map((componentName) => [componentName, componentName])),
    ...require("@expo/ui/swift-ui/modifiers"),
    ...require(
      join(dirname(require.resolve("expo-widgets/package.json")), "bundle/jsx-runtime-stub"),
    ),
  });
  const entry = entries.findLast(({ date }) => date <= new Date());
  return renderLayout(entry?.props ?? {}, {
    widgetFamily: isMedium ? "systemMedium" : "systemSmall",
    colorScheme,
  });
}

/** Runs the library's background task, and returns the tree that it sends to the native module. */
async function renderAndroidWidget(widgetName: string, isMedium: boolean, colorScheme: string) {
  const [, getTask] = jest.mocked(AppRegistry.registerHeadlessTask).mock.calls[0];
  await getTask()({ widgetName, widgetAction: "WIDGET_UPDATE", width: isMedium ? 340 : 160 });
  return NativeModules.AndroidWidget.drawWidgetById.mock.lastCall[0][colorScheme];
}

async function renderWidget(name: string, { isMedium = false, colorScheme = "light" } = {}) {
  const renderTree = Platform.OS === "ios" ? renderIosWidget : renderAndroidWidget;
  return JSON.stringify(await renderTree(name, isMedium, colorScheme));
}

function publishData(data: Parameters<typeof buildWidgetTimeline>[0]) {
  return require("@/widgets/native-widgets").publishTimeline(buildWidgetTimeline(data, NOW));
}

let newInstallationTree: string;

beforeAll(async () => {
  jest.useFakeTimers({ now: NOW });
  jest.spyOn(AppRegistry, "registerHeadlessTask");
  NativeModules.AndroidWidget = { getWidgetInfo: async () => [], drawWidgetById: jest.fn() };
  await require("@/widgets/native-widgets").initializeWidgets();
  newInstallationTree = await renderWidget("MyCellar");
});

beforeEach(async () => {
  jest.setSystemTime(NOW);
  await publishData(ACCOUNT_DATA);
});

it("declares the same widget names to both config plugins", () => {
  const declaredNames = require("../config/widget-plugins").map(([, { widgets }]) =>
    widgets.map(({ name }) => name),
  );
  expect(declaredNames).toEqual([WIDGET_NAMES, WIDGET_NAMES]);
});

it("asks a new installation to sign in", () => {
  expect(newInstallationTree).toContain("Sign in to Corkwell");
});

describe.each([
  {
    name: "WineOfTheDay",
    summary: "92 match · Fri 8 Jan",
    detail: PICK.description,
    url: "corkwell:///today",
    emptyText: "A new wine is waiting",
  },
  {
    name: "MyCellar",
    summary: "bottles · 2 wines",
    detail: "White",
    url: "corkwell:///",
    emptyText: "Your cellar is empty",
  },
  {
    name: "DrinkingWindow",
    summary: "Drink 1 wine soon",
    detail: "Chablis 2020",
    url: "corkwell:///?windowStatus=ready",
    emptyText: "Nothing to open yet",
  },
])("$name", ({ name, summary, detail, url, emptyText }) => {
  it("shows only the summary at the small size", async () => {
    const tree = await renderWidget(name);
    expect(tree).toContain(summary);
    expect(tree).not.toContain(detail);
  });

  it("adds details at the medium size", async () => {
    expect(await renderWidget(name, { isMedium: true })).toContain(detail);
  });

  it("links to its screen", async () => {
    expect(await renderWidget(name)).toContain(JSON.stringify(url));
  });

  it("has an empty state", async () => {
    await publishData({ pick: undefined, bottles: [] });
    expect(await renderWidget(name, { isMedium: true })).toContain(emptyText);
  });

  it("has a signed-out state", async () => {
    await publishData(null);
    expect(await renderWidget(name, { isMedium: true })).toContain("Sign in to Corkwell");
  });
});

it.each(["light", "dark"])("uses the %s palette", async (colorScheme) => {
  expect(await renderWidget("MyCellar", { colorScheme })).toContain(
    PALETTES[colorScheme].foreground.slice(1),
  );
});

it("drops an expired pick while the app is closed", async () => {
  jest.setSystemTime(EXPIRY_TIME);
  expect(await renderWidget("WineOfTheDay")).toContain("A new wine is waiting");
});

it("recomputes the window counts for the next year", () => {
  const { contents } = getCurrentEntry(
    buildWidgetTimeline(ACCOUNT_DATA, NOW),
    new Date(2028, 0, 1),
  );
  expect(contents.DrinkingWindow.headline).toBe("3");
});

it("builds a timeline without null or undefined, which UserDefaults rejects", () => {
  const timeline = buildWidgetTimeline(ACCOUNT_DATA, NOW);
  expect(JSON.stringify(timeline, (_, value) => value ?? null)).not.toContain("null");
});
