import { normalizeSearchText } from "@/utils/search-normalization";

import serverCases from "../../../server/apps/exercises/tests/normalization_cases.json";

it.each(serverCases)(
  "normalizes $input as the server does",
  ({ input, expected }) => {
    expect(normalizeSearchText(input)).toBe(expected);
  }
);
