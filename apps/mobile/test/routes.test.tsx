import { screen } from "@testing-library/react-native";
import { readdirSync } from "node:fs";
import { join } from "node:path";
import { HeroCard } from "@/components/ui/HeroCard";
import { Text } from "@/components/ui/Text";
import { createFakeNotificationsService } from "./fakes/notifications";
import { createFakeStorage } from "./fakes/storage";
import { USER_ID } from "./support/account-fixtures";
import { createBottle, createCellarRoutes, createOpening } from "./support/cellar-fixtures";
import { enableNativeStyles } from "./support/native-styles";
import { pressButton, renderApp, renderScreen } from "./support/render-app";

const BOTTLE = createBottle();
const ROUTES = createCellarRoutes({
  bottles: [BOTTLE],
  openings: [createOpening(BOTTLE, { id: BOTTLE.id })],
});

/** Returns the URL pattern of each signed-in route file, such as "/bottles/[id]". */
function listRoutePatterns() {
  return readdirSync(join(__dirname, "../src/app/(app)"), { recursive: true })
    .filter((path) => path.endsWith(".tsx") && !path.includes("_layout"))
    .map((path) => `/${path}`.replace(/\/\(tabs\)|(\/index)?\.tsx$/g, "") || "/");
}

beforeAll(enableNativeStyles);

describe("a cold start", () => {
  it.each(listRoutePatterns())("opens a link to %s", async (pattern) => {
    const url = pattern.replace("[id]", BOTTLE.id);

    const { getPathname } = await renderApp(url, { routes: ROUTES });

    expect(getPathname()).toBe(url);
    expect(screen.getAllByRole("button")).not.toHaveLength(0);
  });

  it("opens Today from the reminder", async () => {
    const notifications = createFakeNotificationsService();
    notifications.subscribeToReminderPress.mockImplementation((listener) => listener());

    const { getPathname } = await renderApp("/", { services: { notifications } });

    expect(getPathname()).toBe("/today");
  });

  it("shows the cellar although its stored rows are corrupt", async () => {
    const storage = createFakeStorage();
    for (const key of ["cellar:cache:manifest", "cellar:cache:bottles:00", "cellar:queue:v1:1"]) {
      await storage.setItem(`account:${USER_ID}:${key}`, "{");
    }

    await renderApp("/", { routes: ROUTES, services: { storage } });

    expect(await screen.findByLabelText(/^Barolo/)).toBeOnTheScreen();
  });
});

describe("native styles", () => {
  it("take colors from the nearest ThemeScope", async () => {
    await renderScreen(
      <HeroCard>
        <Text>Barolo</Text>
      </HeroCard>,
    );

    expect(screen.getByText("Barolo").props.style).toEqual({
      color: "rgba(255, 255, 255, 1)",
      fontFamily: "Inter_400Regular",
      fontSize: 15,
      lineHeight: 22,
    });
  });

  it("follow a change of appearance", async () => {
    await renderApp("/profile");

    await pressButton(/Appearance/);
    await pressButton("Dark", "radio");

    expect(screen.getByText("Appearance").props.style.color).toBe("rgba(240, 231, 230, 1)");
  });
});
