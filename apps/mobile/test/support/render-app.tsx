import { act, configure, fireEvent, screen } from "@testing-library/react-native";
import { renderRouter } from "expo-router/testing-library";
import { join } from "node:path";
import type { ReactElement } from "react";
import { SheetHost } from "@/components/ui/SheetHost";
import { AccountProvider } from "@/contexts/AccountProvider";
import { AppProviders } from "@/contexts/AppProviders";
import type { AppServices } from "@/lib/device/app-services";
import { createFakeServices } from "../fakes/services";
import { createAccount, createSession, type AccountOverrides } from "./account-fixtures";
import { createStubApi, type StubRoutes } from "./stub-api";

const APP_DIRECTORY = join(__dirname, "../../src/app");

configure({ asyncUtilTimeout: 3_000 });

interface RenderOptions {
  routes?: StubRoutes;
  account?: AccountOverrides;
  services?: Partial<AppServices>;
  isSignedIn?: boolean;
}

/** Advances the fake timers and waits for the updates that they cause. */
export async function advanceTime(milliseconds: number) {
  await act(() => jest.advanceTimersByTimeAsync(milliseconds));
}

async function renderRoutes(routeContext, initialUrl: string, options: RenderOptions) {
  let account = createAccount(options.account);
  const api = createStubApi({
    "GET /me": () => account,
    "PATCH /me": ({ body }) => (account = { ...account, user: { ...account.user, ...body } }),
    ...options.routes,
  });
  const services = { ...createFakeServices(), transport: api, ...options.services };
  if (options.isSignedIn ?? true) {
    await services.secureStorage.setItem("session", JSON.stringify(createSession(account.user)));
  }

  const { getPathname, getSearchParams, unmount } = renderRouter(routeContext, {
    initialUrl,
    wrapper: ({ children }) => <AppProviders services={services}>{children}</AppProviders>,
  });
  // The appearance, the session and the query cache are restored one after another.
  for (let stageIndex = 0; stageIndex < 4; stageIndex++) await advanceTime(1);
  return { api, services, account, getPathname, getSearchParams, unmount };
}

/** Renders the whole app at `url`, with fake timers, fake device services and a stubbed API. */
export function renderApp(url = "/", options: RenderOptions = {}) {
  return renderRoutes(APP_DIRECTORY, url, options);
}

/** Renders `element` alone for a signed-in user, without the feature providers. */
export function renderScreen(element: ReactElement, options: RenderOptions = {}) {
  const IndexRoute = () => (
    <AccountProvider user={createAccount(options.account).user}>
      <SheetHost>{element}</SheetHost>
    </AccountProvider>
  );
  return renderRoutes({ index: IndexRoute, "[...path]": () => null }, "/", options);
}

export async function pressButton(name: string | RegExp, role = "button") {
  fireEvent.press(await screen.findByRole(role, { name, disabled: false }));
  await advanceTime(1);
}

export async function fillField(label: string | RegExp, text: string) {
  fireEvent.changeText(await screen.findByLabelText(label), text);
  await advanceTime(0);
}
