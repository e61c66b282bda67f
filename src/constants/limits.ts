/** Input limits. The server enforces the same values. */
const LIMITS = {
  nameLength: 120,
  textLength: 4000,
  searchQueryLength: 100,
  passwordMinLength: 8,
  passwordMaxLength: 128,
  programItemCount: 50,
  exerciseImageCount: 4,
  videoSeconds: 60,
  videoBytes: 50 * 1024 * 1024,
} as const;

const DOSAGE_RANGES = {
  sets: { min: 1, max: 20 },
  reps: { min: 1, max: 100 },
  holdSec: { min: 0, max: 300 },
  perDay: { min: 1, max: 6 },
} as const;

export { DOSAGE_RANGES, LIMITS };
