const player = {};

export { player };
