const clinic = {};

export { clinic };
