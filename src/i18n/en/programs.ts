const programs = {};

export { programs };
