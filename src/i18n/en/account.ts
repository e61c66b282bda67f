const account = {};

export { account };
