type Printer = object;

const printer: Printer = {};

export type { Printer };
export { printer };
