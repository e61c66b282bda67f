import type { Printer } from "@/device/printer";

const printer: Printer = {};

export { printer };
