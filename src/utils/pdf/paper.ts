/** Sizes in points, 72 to the inch. */
const PAPER_SIZES = {
  a4: { width: 595, height: 842 },
  letter: { width: 612, height: 792 },
} as const;

type Paper = keyof typeof PAPER_SIZES;

// The regions that CLDR lists with US Letter.
const LETTER_REGIONS = "BZ CA CL CO CR GT MX NI PA PH PR SV US VE".split(" ");

function getDefaultPaper(regionCode: string | null): Paper {
  return LETTER_REGIONS.includes(regionCode ?? "") ? "letter" : "a4";
}

export type { Paper };
export { getDefaultPaper, PAPER_SIZES };
