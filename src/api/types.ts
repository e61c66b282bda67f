import type { components } from "./schema";

/** The server's payload types, generated from its OpenAPI file. */
type Schemas = components["schemas"];

export type { Schemas };
