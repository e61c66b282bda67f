// PLACEHOLDER
function usePatientPrefetch(): void {}

export { usePatientPrefetch };
