import { patientSchema } from "@/utils/patient-form";

const phoneSchema = patientSchema.shape.phone;

it.each([
  [" +971 (50) 123-4567 ", "+971501234567"],
  ["٠٥٠ ١٢٣ ٤٥٦٧", "0501234567"],
  ["", ""],
])("reads the phone number %j", (text, expectedNumber) => {
  expect(phoneSchema.parse(text)).toBe(expectedNumber);
});

it.each(["12345", "1234567890123456", "call me"])(
  "refuses the phone number %j",
  (text) => {
    expect(phoneSchema.safeParse(text).error.issues[0].message).toBe(
      "Enter a phone number with 6 to 15 digits."
    );
  }
);
