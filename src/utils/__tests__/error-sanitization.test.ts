import { sanitizeError } from "../error-sanitization";

function buildError(message, frames = []) {
  const error = new TypeError(message);
  error.stack = [`TypeError: ${message}`, ...frames].join("\n");
  return error;
}

it.each([
  ["a name", "No program for Sam Test"],
  ["typed text", "Cannot send «ركبتي تؤلمني»"],
  ["a body", 'Unexpected token in {"pain":8}'],
  ["a token", "Invalid header Bearer eyJhbGciOi.eyJzdWIi.c2ln"],
  ["URL parameters", "Cannot load https://api.muruna.test/exercises?q=knee"],
  [
    "a line that looks like a frame",
    "Query failed\n    at home (SamTest.js:10:30)",
  ],
])("removes a message with %s", (_description, message) => {
  expect(sanitizeError(buildError(message))).toMatchObject({
    message: "TypeError",
    stack: "TypeError",
  });
});

it("keeps each frame's function and bundle offset, without the directory", () => {
  const error = buildError("Failed", [
    "    at sendMessage (address at /var/containers/Bundle/Application/1A2B/Muruna.app/main.jsbundle:1:48213)",
    "    at map (native)",
    "    at ?anon_0_ (address at index.android.bundle:1:977)",
  ]);

  expect(sanitizeError(error).stack).toBe(
    "TypeError\n    at sendMessage (main.jsbundle:1:48213)\n    at ?anon_0_ (index.android.bundle:1:977)"
  );
});

it("keeps the code of a native module's error", () => {
  const error = Object.assign(new Error("Sam-Test.pdf is missing"), {
    code: "ERR_FILE_NOT_FOUND",
  });

  expect(sanitizeError(error).message).toBe("Error ERR_FILE_NOT_FOUND");
});

it.each([{ name: "Sam" }, { code: "7K3M9QXA" }])(
  "removes the property %p",
  (properties) => {
    expect(sanitizeError(Object.assign(new Error(), properties)).message).toBe(
      "Error"
    );
  }
);

it("removes the cause", () => {
  expect(
    sanitizeError(new Error("Failed", { cause: "Sam Test" })).cause
  ).toBeUndefined();
});

it("keeps only the type of a value that is not an error", () => {
  expect(sanitizeError({ name: "Sam Test" }).message).toBe(
    "Thrown value of type object"
  );
});
