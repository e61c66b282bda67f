const builder = {};

export { builder };
