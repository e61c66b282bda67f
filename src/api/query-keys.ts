/** Every React Query key. A key that is a prefix of others invalidates them all. */
const queryKeys = {
  me: ["me"],
  clinic: ["clinic"],
  deletionSummary: ["deletion-summary"],

  patientSummaries: ["patient-summaries"],
  patient: (patientId: string) => ["patient", patientId] as const,
  adherence: (patientId: string) => ["adherence", patientId] as const,
  feedback: (patientId: string) => ["feedback", patientId] as const,

  allPrograms: ["programs"],
  programs: (patientId: string) => ["programs", patientId] as const,
  revisions: (patientId: string, programId: string) =>
    ["programs", patientId, programId, "revisions"] as const,
  templates: ["templates"],
  recentDosages: ["recent-dosages"],

  exercises: ["exercises"],
  exerciseCatalog: ["exercises", "catalog"],
  exerciseCatalogEtag: ["exercise-catalog-etag"],
  exerciseSearch: (parameters: object) =>
    ["exercises", "search", parameters] as const,
  exercise: (exerciseId: string) => ["exercises", exerciseId] as const,
  exerciseUsage: (exerciseId: string) =>
    ["exercises", exerciseId, "usage"] as const,
  favoriteExercises: ["favorite-exercises"],

  messages: (patientId: string) => ["messages", patientId] as const,
  threads: ["threads"],
  unreadCount: ["unread-count"],

  allPrefetchFingerprints: ["prefetch-fingerprint"],
  pdfFonts: ["pdf-fonts"],
  pdfImages: (paths: string[]) => ["pdf-images", paths] as const,

  prefetchFingerprint: (patientId: string) =>
    ["prefetch-fingerprint", patientId] as const,
} as const;

export { queryKeys };
