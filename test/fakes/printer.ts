function createPrinter() {
  return {};
}

export { createPrinter };
