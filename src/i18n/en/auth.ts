const auth = {};

export { auth };
