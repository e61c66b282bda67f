import { buildExercise, buildProgram, buildProgramItem } from "@test/factories";

import { buildProgramDocument } from "../program-document";

const AUTHOR = {
  displayName: "Maryam Khalil",
  profession: "Physiotherapist",
  clinicName: null,
};
const MARKUP = "<b>slowly</b> & stop";

function buildHtml({ item, program, content, options } = {}) {
  return buildProgramDocument(
    {
      program: buildProgram({ items: [buildProgramItem(item)], ...program }),
      patientName: "Sam Test",
      author: AUTHOR,
      fonts: { regular: "AAAA", semibold: "BBBB" },
      itemImages: [["data:image/jpeg;base64,CCCC"]],
      ...content,
    },
    {
      language: "en",
      paper: "a4",
      isLargePrint: false,
      hasCheckGrid: false,
      ...options,
    }
  ).html;
}

it("prints markup in a note as typed", () => {
  expect(buildHtml({ item: { note: MARKUP } })).toContain(
    "&lt;b&gt;slowly&lt;/b&gt; &amp; stop"
  );
});

it("escapes every typed field", () => {
  const exercise = buildExercise({
    nameEn: MARKUP,
    nameAr: MARKUP,
    instructionsEn: MARKUP,
    instructionsAr: MARKUP,
  });

  const html = buildHtml({
    item: { exercise, note: MARKUP },
    program: { title: MARKUP, notes: MARKUP },
    content: {
      patientName: MARKUP,
      author: { displayName: MARKUP, profession: MARKUP, clinicName: MARKUP },
    },
    options: { language: "both", hasCheckGrid: true },
  });

  expect(html).not.toContain("<b>");
});

it.each([
  ["en", "ثني الركبة 90° (TKR)", '<p dir="rtl">ثني الركبة 90° (TKR)</p>'],
  ["ar", "Stop at 90°.", '<p dir="ltr">Stop at 90°.</p>'],
])(
  "in language %s, gives the note %p the direction of its script",
  (language, note, expected) => {
    expect(buildHtml({ item: { note }, options: { language } })).toContain(
      expected
    );
  }
);

it("refers to no file or server", () => {
  expect(buildHtml()).not.toMatch(/(https?|file):/);
});

it("tags an English name and English steps in an Arabic document", () => {
  const exercise = buildExercise({ nameAr: null, instructionsAr: null });

  const html = buildHtml({ item: { exercise }, options: { language: "ar" } });

  expect(html.match(/>EN</g)).toHaveLength(2);
});

it.each(["Lift your hips.", "ارفع حوضك.", "Left side", "الجانب الأيسر"])(
  "holds %p when side by side",
  (expected) => {
    expect(
      buildHtml({ item: { side: "left" }, options: { language: "both" } })
    ).toContain(expected);
  }
);

it("prints Arabic-only steps in an English document", () => {
  const exercise = buildExercise({ instructionsEn: "" });

  expect(buildHtml({ item: { exercise } })).toContain("ارفع حوضك.");
});

it("has one checkbox for each round of each scheduled day", () => {
  const html = buildHtml({
    item: { perDay: 2, daysOfWeek: [1, 3, 5] },
    options: { hasCheckGrid: true },
  });

  expect(html.match(/class="checkbox"/g)).toHaveLength(6);
});

it.each([
  [{ status: "draft", version: 0 }, "Draft"],
  [{ status: "archived", archivedOn: "2020-02-01" }, "No longer in use since"],
  [{ endDate: "2020-03-04" }, "4 March 2020"],
])("describes the program %p in its header", (program, expected) => {
  expect(buildHtml({ program })).toContain(expected);
});
