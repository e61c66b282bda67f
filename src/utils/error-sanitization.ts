import { getNativeErrorCode } from "./native-error";

const ERROR_NAME_PATTERN = /^\w*(Error|Exception)$/;
// Hermes writes "    at sendMessage (address at /path/main.jsbundle:1:48213)".
const FRAME_PATTERN =
  /^ {4}at ([\w$.<>?]+) \((?:.*[ /])?([\w.-]+\.(?:jsbundle|bundle|js):\d+:\d+)\)$/gm;

function describeError(error: Error): string {
  const name = ERROR_NAME_PATTERN.test(error.name) ? error.name : "Error";
  const code = getNativeErrorCode(error);
  return code ? `${name} ${code}` : name;
}

function listFrames({ stack = "", message }: Error): string[] {
  // The stack starts with the message, whose lines may look like frames.
  const matches = stack.replace(message, "").matchAll(FRAME_PATTERN);
  return [...matches].map(
    ([, functionName, location]) => `    at ${functionName} (${location})`
  );
}

/**
 * Returns an error that holds only the type, the native module's code and the stack frames of
 * `value`. Its message, cause and other properties may hold patient content.
 */
function sanitizeError(value: unknown): Error {
  if (!(value instanceof Error))
    return new Error(`Thrown value of type ${typeof value}`);

  const sanitizedError = new Error(describeError(value));
  sanitizedError.stack = [sanitizedError.message, ...listFrames(value)].join(
    "\n"
  );
  return sanitizedError;
}

export { sanitizeError };
