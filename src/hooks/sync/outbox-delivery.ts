// PLACEHOLDER
function useOutboxDelivery(): void {}

export { useOutboxDelivery };
