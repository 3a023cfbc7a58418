import { fireEvent, screen } from "@testing-library/react-native";
import { NearbyShopLink } from "@/components/discover/NearbyShopLink";
import { fitRegion } from "@/lib/discover/map-region";
import { DEVICE_POSITION } from "./fakes/location";
import { createFakeMapService } from "./fakes/map";
import { createDiscoverRoutes, LISBON, SHOP, WINE } from "./support/discover-fixtures";
import { advanceTime, fillField, pressButton, renderApp, renderScreen } from "./support/render-app";
import { createNetworkError } from "./support/stub-api";

const NO_CITY_ROUTES = { "GET /me/city": { city: null } };

function renderDiscover(routes = {}, { url = "/discover", services = {} } = {}) {
  return renderApp(url, { routes: { ...createDiscoverRoutes(), ...routes }, services });
}

describe("location", () => {
  it("explains the use of the location before it asks", async () => {
    const { services } = await renderDiscover(NO_CITY_ROUTES);

    expect(await screen.findByText(/never stored/)).toBeOnTheScreen();
    expect(services.location.requestPermission).not.toHaveBeenCalled();
  });

  it("searches from the device position without storing it", async () => {
    const { api, services } = await renderDiscover(NO_CITY_ROUTES);

    await pressButton("Use my location");
    await screen.findByText("Worth seeking out");
    await advanceTime(1000);

    const storedEntries = await services.storage.multiGet(await services.storage.getAllKeys());
    expect(api.getRequests("POST /suggestions")[0].body).toEqual(DEVICE_POSITION);
    expect(JSON.stringify(storedEntries)).not.toContain(String(DEVICE_POSITION.lat));
  });

  it("offers the city list after a denial", async () => {
    const { api, services } = await renderDiscover(NO_CITY_ROUTES);
    services.location.requestPermission.mockResolvedValue(false);

    await pressButton("Use my location");
    await fillField("Search cities", "lisboa");
    await pressButton(/Lisbon/);

    expect(await screen.findByText("Worth seeking out")).toBeOnTheScreen();
    expect(api.getRequests("PUT /me/city")[0].body).toEqual({ cityId: LISBON.id });
  });

  it("explains a missing position fix", async () => {
    const { services } = await renderDiscover(NO_CITY_ROUTES);
    services.location.getPosition.mockRejectedValue(new Error("No position fix"));

    await pressButton("Use my location");

    expect(await screen.findByText(/couldn’t find you/)).toBeOnTheScreen();
  });

  it("names a featuring shop from the chosen city without reading the location", async () => {
    const { services } = await renderScreen(<NearbyShopLink wine={WINE} />, {
      routes: createDiscoverRoutes(),
    });

    expect(await screen.findByText(/At Adega do Largo/)).toBeOnTheScreen();
    expect(services.location.getPosition).not.toHaveBeenCalled();
  });
});

describe("suggestions", () => {
  it("shows the reason for each suggestion", async () => {
    await renderDiscover();

    expect(await screen.findByText("On your wishlist")).toBeOnTheScreen();
    expect(screen.getByText(/4 wines suit you/)).toBeOnTheScreen();
    expect(screen.getByText("In Lisbon")).toBeOnTheScreen();
  });

  it("restores a dismissed suggestion with Undo", async () => {
    await renderDiscover();
    await pressButton("Dismiss Benanti Etna Rosso");
    expect(screen.queryByText("On your wishlist")).toBeNull();

    await pressButton("Undo");

    expect(await screen.findByText("On your wishlist")).toBeOnTheScreen();
  });

  it("keeps a suggestion on screen after it is followed", async () => {
    await renderDiscover();

    await pressButton("Follow Adega do Largo");
    await advanceTime(1000);

    expect(screen.getByRole("button", { name: "Following Adega do Largo" })).toBeOnTheScreen();
  });

  it("reverts a follow that fails", async () => {
    await renderDiscover({ "PUT /follows/:type/:id": createNetworkError() });

    await pressButton("Follow Rui");

    expect(await screen.findByText(/can’t reach Corkwell/)).toBeOnTheScreen();
    expect(screen.getByRole("button", { name: "Follow Rui" })).toBeOnTheScreen();
  });

  it("retries after a failed load", async () => {
    const { api } = await renderDiscover({ "POST /suggestions": createNetworkError() });
    await screen.findByRole("button", { name: "Try again" });
    api.setRoutes(createDiscoverRoutes());

    await pressButton("Try again");

    expect(await screen.findByText("Worth seeking out")).toBeOnTheScreen();
  });
});

describe("shops", () => {
  it("opens a shop from the map", async () => {
    await renderDiscover();
    await pressButton("Shops", "tab");

    fireEvent(await screen.findByTestId("map"), "openMarker", SHOP.id);

    expect(await screen.findByText(/Sun closed/)).toBeOnTheScreen();
  });

  it("searches the area that the map was moved to", async () => {
    const { api } = await renderDiscover();
    const region = fitRegion({ lat: 41, lng: -8 });
    await pressButton("Shops", "tab");

    fireEvent(await screen.findByTestId("map"), "regionChange", region);
    await pressButton("Search this area");

    expect(api.getRequests("POST /shops/nearby").at(-1).body).toEqual(region.center);
  });

  it("shows only the list if the map is unavailable", async () => {
    await renderDiscover(
      {},
      { services: { map: { ...createFakeMapService(), isAvailable: false } } },
    );

    await pressButton("Shops", "tab");

    expect(await screen.findByText(/Largo das Pipas/)).toBeOnTheScreen();
    expect(screen.queryByTestId("map")).toBeNull();
  });

  it("says so when the nearest shop is distant", async () => {
    const shops = [{ ...SHOP, distanceMeters: 90_000 }];
    await renderDiscover({ "POST /shops/nearby": { shops, cursor: null } });

    await pressButton("Shops", "tab");

    expect(await screen.findByText(/These are the nearest/)).toBeOnTheScreen();
  });

  it("saves a featured wine to the wishlist", async () => {
    const { api } = await renderDiscover({}, { url: `/shops/${SHOP.id}` });

    await pressButton("Save Etna Rosso to wishlist");

    expect(api.getRequests("POST /wishlist")[0].body).toMatchObject({
      wine: WINE,
      sourceName: SHOP.name,
    });
  });

  it("fits a map region across the 180th meridian", () => {
    const region = fitRegion({ lat: -16.8, lng: 179.95 }, [{ lat: -16.8, lng: -179.85 }]);

    expect(region.center.lng).toBeCloseTo(-179.95);
    expect(region.longitudeDelta).toBeLessThan(1);
  });
});
