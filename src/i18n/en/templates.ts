const templates = {};

export { templates };
