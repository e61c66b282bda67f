// PLACEHOLDER
function useTherapistPrefetch(): void {}

export { useTherapistPrefetch };
