const patients = {};

export { patients };
