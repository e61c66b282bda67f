import {
  codeSchema,
  emailSchema,
  nameSchema,
  optionalEmailSchema,
} from "@/utils/field-schemas";

it.each([" Sam@Example.COM ", "\u200Fsam@example.com\u200E"])(
  "reads %j as a clean email",
  (text) => {
    expect(emailSchema.parse(text)).toBe("sam@example.com");
  }
);

it("accepts a blank optional email", () => {
  expect(optionalEmailSchema.parse("  ")).toBe("");
});

it.each(["7k3m 9qxa", "7K3M-9QXA", " ٧K٣M۹QXA "])(
  "reads %j as a clean code",
  (text) => {
    expect(codeSchema.parse(text)).toBe("7K3M9QXA");
  }
);

it("accepts a name at the limit", () => {
  expect(nameSchema.safeParse("a".repeat(120)).success).toBe(true);
});

it("names the limit that a name exceeds", () => {
  const { error } = nameSchema.safeParse("a".repeat(121));

  expect(error.issues[0].message).toBe(
    "Too long. The limit is 120 characters."
  );
});
