const today = {};

export { today };
