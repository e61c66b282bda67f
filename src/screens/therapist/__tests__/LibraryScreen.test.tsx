import { act, screen, waitFor } from "@testing-library/react-native";

import { setHasNetwork } from "@/api/connection";
import { fillField, pressButton, pressControl } from "@test/controls";
import {
  buildExercise,
  buildTherapistUser,
  THERAPIST_ID,
} from "@test/factories";
import { buildErrorResponse, buildPage, mockRoute } from "@test/mock-server";
import { renderApp } from "@test/render-app";
import { fakeListTimers } from "@test/timers";

// The layout mock of FlashList's jestSetup.js, whose other mock makes `FlashList` undefined.
jest.mock("@shopify/flash-list/dist/recyclerview/utils/measureLayout", () => {
  const measureLayout = () => ({ x: 0, y: 0, width: 400, height: 900 });
  return {
    ...jest.requireActual(
      "@shopify/flash-list/dist/recyclerview/utils/measureLayout"
    ),
    measureParentSize: measureLayout,
    measureFirstChildLayout: measureLayout,
    measureItemLayout: () => ({ ...measureLayout(), height: 200 }),
  };
});

const SEARCH_LABEL = "Name, region or equipment";

const bridge = buildExercise({ searchText: "glute bridge جسر" });
const squat = buildExercise({
  nameEn: "Squat",
  nameAr: "القرفصاء",
  bodyRegion: "knee",
  equipment: [],
  searchText: "squat",
});
const wallSlide = buildExercise({
  nameEn: "Wall slide",
  nameAr: null,
  source: "custom",
  ownerId: THERAPIST_ID,
  equipment: ["wall"],
  searchText: "wall slide",
});

beforeEach(fakeListTimers);

async function renderLibrary() {
  mockRoute("GET /exercise-catalog", buildPage([wallSlide, bridge, squat]));
  await renderApp({
    user: buildTherapistUser(),
    route: "TherapistTabs",
    params: { screen: "Library" },
  });
  await screen.findByText("Squat");
}

function getListedNames() {
  return screen
    .queryAllByText(/^(Glute bridge|Squat|Wall slide)$/, {
      includeHiddenElements: true,
    })
    .map(({ props }) => props.children);
}

/** Types `query` and waits for its request. The returned function answers that request. */
async function startSearch(query) {
  let resolveResponse;
  const requests = mockRoute(
    "GET /exercises",
    () => new Promise((resolve) => (resolveResponse = resolve))
  );
  await fillField(SEARCH_LABEL, query);
  await waitFor(() => expect(requests).toHaveLength(1));
  return (exercises) =>
    act(async () => {
      resolveResponse(buildPage(exercises));
      await jest.advanceTimersByTimeAsync(1000);
    });
}

async function searchForSquat() {
  mockRoute("GET /exercises", buildPage([squat]));
  await fillField(SEARCH_LABEL, "sqaut");
  await waitFor(() => expect(getListedNames()).toEqual(["Squat"]));
}

it("lists the library by name", async () => {
  await renderLibrary();

  expect(getListedNames()).toEqual(["Glute bridge", "Squat", "Wall slide"]);
});

it("keeps previous results while a search request is pending", async () => {
  await renderLibrary();
  await searchForSquat();

  await startSearch("bridge");

  expect(getListedNames()).toEqual(["Squat"]);
});

it("does not replace newer results with a slow earlier response", async () => {
  await renderLibrary();
  const answerEarlierSearch = await startSearch("bridge");
  await searchForSquat();

  await answerEarlierSearch([bridge]);

  expect(getListedNames()).toEqual(["Squat"]);
});

it("searches the cached library while offline", async () => {
  await renderLibrary();
  await act(async () => setHasNetwork(false));

  await fillField(SEARCH_LABEL, "bri");

  expect(getListedNames()).toEqual(["Glute bridge"]);
});

it.each([
  ["Region", "checkbox", "Knee", "Squat"],
  ["Equipment", "checkbox", "Mat", "Glute bridge"],
  ["Source", "radio", "Mine", "Wall slide"],
])("filters by %s", async (filterName, role, optionName, expectedName) => {
  await renderLibrary();
  await pressButton(filterName);

  await pressControl(role, optionName);

  expect(getListedNames()).toEqual([expectedName]);
});

it("lists recently used exercises latest first", async () => {
  mockRoute(
    "GET /recent-dosages",
    buildPage([{ exerciseId: squat.id }, { exerciseId: bridge.id }])
  );
  await renderLibrary();

  await pressControl("checkbox", "Recently used");

  await waitFor(() =>
    expect(getListedNames()).toEqual(["Squat", "Glute bridge"])
  );
});

it("marks a favorite before the server answers", async () => {
  mockRoute("PUT /exercises/{id}/favorite", () => new Promise(() => {}));
  await renderLibrary();

  await pressControl("checkbox", "Favorite: Squat");

  expect(
    await screen.findByRole("checkbox", {
      name: "Favorite: Squat",
      checked: true,
    })
  ).toBeOnTheScreen();
});

it("reverts a favorite that the server refuses", async () => {
  mockRoute(
    "PUT /exercises/{id}/favorite",
    buildErrorResponse(404, "not_found")
  );
  await renderLibrary();

  await pressControl("checkbox", "Favorite: Squat");

  await screen.findByText("This is no longer available.");
  expect(
    await screen.findByRole("checkbox", {
      name: "Favorite: Squat",
      checked: false,
    })
  ).toBeOnTheScreen();
});

it("shows Arabic names right to left when the toggle says Arabic", async () => {
  await renderLibrary();

  await pressControl("radio", "عربي");

  expect(screen.getByText("القرفصاء")).toHaveStyle({
    writingDirection: "rtl",
    textAlign: "right",
  });
});

it("offers to clear filters that leave no results", async () => {
  await renderLibrary();
  await pressControl("checkbox", "Favorites");

  await pressButton("Clear filters");

  expect(getListedNames()).toHaveLength(3);
});

it("offers to create the exercise that a search did not find", async () => {
  mockRoute("GET /exercises", buildPage([]));
  await renderLibrary();
  await fillField(SEARCH_LABEL, "Towel wring");

  await pressButton("Create this exercise");

  expect(screen.getByLabelText("Name in English")).toHaveDisplayValue(
    "Towel wring"
  );
});
