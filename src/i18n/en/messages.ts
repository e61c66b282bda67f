const messages = {};

export { messages };
