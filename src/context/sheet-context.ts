import { createContext } from "react";

/** True inside a `Sheet`, whose text inputs must report their focus to it. */
const IsInsideSheetContext = createContext(false);

export { IsInsideSheetContext };
