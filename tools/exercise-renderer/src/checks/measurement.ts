/** A check's result for one subject. A value above the tolerance is a violation. */
type Measurement = {
  subject: string;
  value: number;
  tolerance: number;
  unit: "mm" | "deg" | "%";
};

const measureDistance = (
  subject: string,
  metres: number,
  toleranceMillimetres: number
): Measurement => ({
  subject,
  value: metres * 1000,
  tolerance: toleranceMillimetres,
  unit: "mm",
});

export { type Measurement, measureDistance };
