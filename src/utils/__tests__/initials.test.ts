import { getInitials } from "@/utils/initials";

it.each([
  ["Layla Haddad", "LH"],
  [" sam  van der Test ", "ST"],
  ["Omar", "O"],
  ["نورة العتيبي", "ن"],
  ["", ""],
])("abbreviates %j as %j", (name, expected) => {
  expect(getInitials(name)).toBe(expected);
});
