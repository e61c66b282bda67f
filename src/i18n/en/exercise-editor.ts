const exerciseEditor = {};

export { exerciseEditor };
