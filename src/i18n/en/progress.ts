const progress = {};

export { progress };
