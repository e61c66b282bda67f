import {
  buildPatientSections,
  describeActiveProgram,
  getOpeningTab,
} from "@/utils/patient-list";
import { buildPatientSummary } from "@test/progress-factories";

const patients = [
  buildPatientSummary({ name: "José García", needsReview: true }),
  buildPatientSummary({ name: "Sam Test", status: "invited" }),
  buildPatientSummary({ name: "أحمد عبد الله" }),
];

function listSections(filter, searchText = "") {
  return buildPatientSections(patients, filter, searchText).map(
    ({ key, data }) => [key, ...data.map(({ name }) => name)]
  );
}

it.each([
  [
    "all",
    [
      ["toReview", "José García"],
      ["others", "Sam Test", "أحمد عبد الله"],
    ],
  ],
  ["toReview", [["toReview", "José García"]]],
  ["invited", [["invited", "Sam Test"]]],
  ["archived", []],
])("builds the sections of the %s filter", (filter, expectedSections) => {
  expect(listSections(filter)).toEqual(expectedSections);
});

it.each([
  [" TEST  sam", [["all", "Sam Test"]]],
  ["garcia", [["toReview", "José García"]]],
  ["احمد", [["all", "أحمد عبد الله"]]],
  ["عبدالله", [["all", "أحمد عبد الله"]]],
  ["nobody", []],
])("searches for %j", (searchText, expectedSections) => {
  expect(listSections("all", searchText)).toEqual(expectedSections);
});

it("lists high pain first, then unread messages, then other reasons", () => {
  const flaggedPatients = [
    buildPatientSummary({ name: "Amal", needsReview: true, missedDayCount: 5 }),
    buildPatientSummary({ name: "Ben", needsReview: true, unreadCount: 1 }),
    buildPatientSummary({
      name: "Zain",
      needsReview: true,
      highPain: { pain: 8 },
    }),
  ];

  const [{ data }] = buildPatientSections(flaggedPatients, "all", "");

  expect(data).toMatchObject([
    { name: "Zain" },
    { name: "Ben" },
    { name: "Amal" },
  ]);
});

it.each([
  ["2027-01-08", "Knee"],
  ["2027-01-07", "Program ended 7 Jan"],
])(
  "describes a program whose end date is %s as %j",
  (endDate, expectedText) => {
    jest.useFakeTimers({ now: new Date("2027-01-08T12:00") });
    const patient = buildPatientSummary({
      activeProgram: { title: "Knee", endDate },
    });

    expect(describeActiveProgram(patient, "en")).toBe(expectedText);
  }
);

it.each([
  ["progress", { highPain: { pain: 8 }, unreadCount: 2 }],
  ["progress", { missedDayCount: 3 }],
  ["messages", { unreadCount: 2 }],
  ["programs", { programEndsOn: "2027-01-09" }],
  ["programs", {}],
])("opens the %s tab for %j", (expectedTab, flags) => {
  expect(getOpeningTab(buildPatientSummary(flags))).toBe(expectedTab);
});
