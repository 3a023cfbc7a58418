import { act, screen } from "@testing-library/react-native";
import { router } from "expo-router";
import { openBottleForm } from "@/lib/bottle-form/open-bottle-form";
import { createBottle, createCellarRoutes, createPlace } from "./support/cellar-fixtures";
import { fillField, pressButton, renderApp } from "./support/render-app";
import { createHttpError } from "./support/stub-api";

const LABEL_IMAGE_KEY = "00000000-0000-4000-8000-0000000000aa";
const BAROLO = createBottle({
  producer: "Vietti",
  vintage: 2016,
  quantity: 2,
  labelImageKey: LABEL_IMAGE_KEY,
});
const CHABLIS_FIELDS = { name: "Chablis", colour: "white", vintage: 2022 };

function renderCellar(url: string, { routes = {}, account = {} } = {}) {
  return renderApp(url, {
    account,
    routes: { ...createCellarRoutes({ bottles: [BAROLO] }), ...routes },
  });
}

async function renderNewBottleForm(prefill = { fields: CHABLIS_FIELDS }, options = {}) {
  const app = await renderCellar("/", options);
  act(() => openBottleForm(prefill));
  await screen.findByRole("heading", { name: "Add bottle" });
  return app;
}

describe("a new bottle", () => {
  it.each([
    ["Price", "24,50", { pricePaid: 24.5, currency: "EUR" }],
    ["Vintage", "n.v.", { vintage: null }],
    ["Grapes", "Chardonnay, Aligoté", { grapes: ["Chardonnay", "Aligoté"] }],
  ])("reads %s typed as %j", async (label, text, expectedFields) => {
    const { api } = await renderNewBottleForm();

    await fillField(label, text);
    await pressButton("Save");

    expect(api.getRequests("POST /bottles")[0].body).toMatchObject(expectedFields);
  });

  it("shows an error beside an invalid field, and saves once it is corrected", async () => {
    const { api } = await renderNewBottleForm();
    await fillField("Vintage", "1850");
    await pressButton("Save");
    expect(await screen.findByText(/^Use a year from 1900/)).toBeOnTheScreen();

    await fillField("Vintage", "2015");
    await pressButton("Save");

    expect(api.getRequests("POST /bottles")[0].body).toMatchObject({ vintage: 2015 });
  });

  it("moves the suggested window with the vintage", async () => {
    await renderNewBottleForm();
    const suggestedYear = Number(screen.getByLabelText("Drink by").props.value);

    await fillField("Vintage", "2020");

    expect(screen.getByLabelText("Drink by")).toHaveDisplayValue(String(suggestedYear - 2));
  });

  it("keeps a typed window when the vintage changes", async () => {
    await renderNewBottleForm();
    await fillField("Drink by", "2050");

    await fillField("Vintage", "2020");

    expect(screen.getByLabelText("Drink by")).toHaveDisplayValue("2050");
  });

  it("fills the country and colour from a suggested region", async () => {
    await renderNewBottleForm({});

    await fillField("Region", "chab");
    await pressButton("Use Chablis");

    expect(screen.getByRole("button", { name: "Country, France" })).toBeOnTheScreen();
    expect(screen.getByRole("radio", { name: "White" })).toBeChecked();
  });

  it("highlights only the scanned fields whose confidence is below 0.7", async () => {
    await renderNewBottleForm({
      fields: CHABLIS_FIELDS,
      confidences: { name: 0.69, vintage: 0.7 },
    });

    expect(screen.getByText(/please check/)).toHaveTextContent("Name · please check");
  });

  it("adds to the existing row of the same wine and keeps the typed notes", async () => {
    const fields = {
      name: "barolo",
      producer: "VIETTI",
      vintage: 2016,
      colour: "red",
      notes: "Gift",
    };
    const { api } = await renderNewBottleForm({ fields }, { routes: { "PATCH /bottles/:id": {} } });

    await pressButton("Save");
    await pressButton("Add 1 to existing");

    expect(api.getRequests(`POST /bottles/${BAROLO.id}/additions`)[0].body.quantity).toBe(1);
    expect(api.getRequests("PATCH /bottles/:id")[0].body.notes).toBe("Gift");
  });

  it("starts in the place of a bottle that was just added", async () => {
    const place = createPlace("Basement");
    const bottle = createBottle({ placeId: place.id, createdAt: new Date().toISOString() });

    await renderNewBottleForm(undefined, {
      routes: createCellarRoutes({ bottles: [bottle], places: [place] }),
    });

    expect(screen.getByRole("button", { name: "Place, Basement" })).toBeOnTheScreen();
  });

  it("opens the paywall at the bottle limit and keeps the form", async () => {
    const { getPathname } = await renderNewBottleForm(undefined, {
      account: { usage: { bottleLimit: 2 } },
    });
    await fillField("Bin", "B4");

    await pressButton("Save");
    expect(getPathname()).toBe("/paywall");
    act(() => router.back());

    expect(await screen.findByLabelText("Bin")).toHaveDisplayValue("B4");
  });

  it("uploads a chosen photo after the bottle is created", async () => {
    const routes = { "POST /bottles": {}, "POST /media": { labelImageKey: LABEL_IMAGE_KEY } };
    const { api } = await renderNewBottleForm(undefined, { routes });

    await pressButton("Add photo");
    await pressButton("Choose from your photos");
    await pressButton("Save");

    expect(api.getRequests("PATCH /bottles/:id")[0].body.labelImageKey).toBe(LABEL_IMAGE_KEY);
  });

  it("reopens a refused bottle with what was typed", async () => {
    await renderNewBottleForm(undefined, {
      routes: { "POST /bottles": createHttpError(402, "bottle_limit_reached") },
    });
    await fillField("Notes", "From the wedding");
    await pressButton("Save");

    await pressButton("Review");
    await pressButton("Edit and save again");

    expect(await screen.findByLabelText("Notes")).toHaveDisplayValue("From the wedding");
  });
});

describe("an edit", () => {
  const EDIT_URL = `/bottles/${BAROLO.id}/edit`;

  it("sends only the changed fields", async () => {
    const { api } = await renderCellar(EDIT_URL);

    await fillField("Name", "Barolo Castiglione");
    await pressButton("Save");

    expect(api.getRequests("PATCH /bottles/:id")[0].body).toEqual({
      name: "Barolo Castiglione",
      operationId: expect.any(String),
      updatedAt: expect.any(String),
    });
  });

  it("is allowed over the bottle limit", async () => {
    const { api } = await renderCellar(EDIT_URL, { account: { usage: { bottleLimit: 1 } } });

    await fillField("Bin", "B4");
    await pressButton("Save");

    expect(api.getRequests("PATCH /bottles/:id")[0].body.bin).toBe("B4");
  });

  it("removes the photo", async () => {
    const { api } = await renderCellar(EDIT_URL);

    await pressButton("Change photo");
    await pressButton("Remove photo");
    await pressButton("Save");

    expect(api.getRequests("PATCH /bottles/:id")[0].body.labelImageKey).toBeNull();
  });

  it("asks before typed text is discarded", async () => {
    await renderCellar(EDIT_URL);

    await fillField("Notes", "For June");
    await pressButton("Close");

    expect(await screen.findByText("Discard your changes?")).toBeOnTheScreen();
  });

  it("replaces a refused edit when it is saved again", async () => {
    const { api } = await renderCellar(EDIT_URL, {
      routes: { "PATCH /bottles/:id": createHttpError(400, "validation_failed") },
    });
    await fillField("Notes", "For June");
    await pressButton("Save");
    api.setRoutes({ "PATCH /bottles/:id": {} });

    await pressButton("Review");
    await pressButton("Edit and save again");
    await pressButton("Save");

    expect(await screen.findByRole("heading", { name: "All saved" })).toBeOnTheScreen();
    expect(api.getRequests("PATCH /bottles/:id")[1].body.notes).toBe("For June");
  });
});
