const library = {};

export { library };
