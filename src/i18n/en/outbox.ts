const outbox = {};

export { outbox };
