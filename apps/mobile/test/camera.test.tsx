import { act, fireEvent, screen, waitFor } from "@testing-library/react-native";
import { router } from "expo-router";
import { QrScanner } from "@/components/camera/QrScanner";
import { CAPTURED_PHOTO_URI, createFakeCameraService } from "./fakes/camera";
import { createBottle, createCellarRoutes } from "./support/cellar-fixtures";
import { pressButton, renderApp, renderScreen } from "./support/render-app";
import { createHttpError, createNetworkError } from "./support/stub-api";

const SCAN = {
  draft: { name: "Chablis", producer: "Domaine Vernaudon", vintage: 2018, colour: "white" },
  confidences: { name: 0.9, producer: 0.9, vintage: 0.9, colour: 0.9 },
};
const BOTTLES = [2019, 2020].map((vintage) =>
  createBottle({ id: `bottle-${vintage}`, name: "Chablis", vintage }),
);

function renderCamera(url, routes = {}, options = {}) {
  return renderApp(url, {
    ...options,
    routes: {
      ...createCellarRoutes({ bottles: BOTTLES }),
      "POST /media": { labelImageKey: "7c9e6679-7425-40de-944b-e07fc1f90ae7" },
      "POST /ai/scan": SCAN,
      ...routes,
    },
  });
}

async function takePhoto(url, routes, options) {
  const app = await renderCamera(url, routes, options);
  await pressButton("Take photo");
  return app;
}

function searchWithResult(matchedBottleId, candidateBottleIds) {
  return takePhoto("/camera-search", {
    "POST /ai/camera-search": { matchedBottleId, candidateBottleIds },
  });
}

function createDeniedCamera() {
  return { ...createFakeCameraService(), requestPermission: async () => false };
}

describe("scan screen", () => {
  it.each(["Take photo", "Photo library"])("prefills the bottle form after %s", async (button) => {
    await renderCamera("/scan");

    await pressButton(button);

    expect(await screen.findByDisplayValue("Domaine Vernaudon")).toBeOnTheScreen();
  });

  it("returns to the camera on Save and scan next", async () => {
    const { getPathname } = await takePhoto("/scan");

    await pressButton("Save and scan next");

    await waitFor(() => expect(getPathname()).toBe("/scan"));
  });

  it("turns the torch on", async () => {
    await renderCamera("/scan");

    await pressButton("Turn torch on");

    expect(screen.getByTestId("camera-preview")).toHaveProp("isTorchOn", true);
  });

  it("aborts the scan on Retake", async () => {
    const { api } = await takePhoto("/scan", { "POST /ai/scan": () => new Promise(() => {}) });
    await screen.findByText("Reading the label…");

    await pressButton("Retake");

    expect(api.getRequests("POST /ai/scan")[0].signal.aborted).toBe(true);
  });

  it("opens the manual form with a settings link when the permission is denied", async () => {
    const camera = createDeniedCamera();
    const { getPathname } = await renderCamera("/scan", {}, { services: { camera } });

    await pressButton(/settings/i);

    expect(getPathname()).toBe("/bottles/new");
    expect(camera.openSettings).toHaveBeenCalled();
  });

  it.each([
    ["there is no network", { "POST /media": createNetworkError() }],
    ["the scan fails", { "POST /ai/scan": createHttpError(503, "ai_unavailable") }],
    ["the scan times out", { "POST /ai/scan": createNetworkError("timeout") }],
  ])("opens the manual form with the photo when %s", async (_cause, routes) => {
    await takePhoto("/scan", routes);

    const photo = await screen.findByTestId("label-photo", { includeHiddenElements: true });

    expect(JSON.stringify(photo.props.source)).toContain(CAPTURED_PHOTO_URI);
  });

  it("says that a photo shows no wine label", async () => {
    await takePhoto("/scan", { "POST /ai/scan": createHttpError(422, "label_unreadable") });

    expect(await screen.findByText("We can’t see a wine label")).toBeOnTheScreen();
  });

  it("opens the paywall at the turn limit", async () => {
    const app = await takePhoto("/scan", {
      "POST /ai/scan": createHttpError(402, "ai_limit_reached"),
    });

    expect(app.getPathname()).toBe("/paywall");
    expect(app.getSearchParams()).toMatchObject({ reason: "ai_limit_reached" });
  });

  it("scans the kept photo without a second upload once turns are available", async () => {
    const { api } = await takePhoto("/scan", {
      "POST /ai/scan": createHttpError(402, "ai_limit_reached"),
    });
    api.setRoutes({ "POST /ai/scan": SCAN });

    act(() => router.back());
    await pressButton("Read the label");

    expect(await screen.findByDisplayValue("Domaine Vernaudon")).toBeOnTheScreen();
    expect(api.getRequests("POST /media")).toHaveLength(1);
  });
});

describe("camera search screen", () => {
  it("opens the matched bottle", async () => {
    const { getPathname } = await searchWithResult("bottle-2020", ["bottle-2020"]);

    expect(getPathname()).toBe("/bottles/bottle-2020");
  });

  it("lets the user choose between close candidates", async () => {
    const { getPathname } = await searchWithResult(null, ["bottle-2020", "bottle-2019"]);

    await pressButton(/Chablis 2019/);

    expect(getPathname()).toBe("/bottles/bottle-2019");
  });

  it("offers to add a wine that has no match", async () => {
    await searchWithResult(null, []);

    await pressButton("Add this wine");

    expect(await screen.findByDisplayValue("Domaine Vernaudon")).toBeOnTheScreen();
  });

  it("repeats a failed search on request", async () => {
    const { api } = await takePhoto("/camera-search", {
      "POST /ai/camera-search": createNetworkError(),
    });

    await pressButton("Try again");

    expect(api.getRequests("POST /ai/camera-search")).toHaveLength(2);
  });

  it("links to the settings when the permission is denied", async () => {
    const camera = createDeniedCamera();
    await renderCamera("/camera-search", {}, { services: { camera } });

    await pressButton("Open Settings");

    expect(camera.openSettings).toHaveBeenCalled();
  });
});

it("reports a QR code once while it stays in view", async () => {
  const onScan = jest.fn();
  await renderScreen(<QrScanner onScan={onScan} />);
  const preview = await screen.findByTestId("camera-preview");

  for (const text of ["first", "first", "second"]) fireEvent(preview, "qrCode", text);

  expect(onScan.mock.calls).toEqual([["first"], ["second"]]);
});
