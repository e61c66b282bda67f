const settings = {};

export { settings };
