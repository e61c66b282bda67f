const pdf = {};

export { pdf };
