/** On a phone, a covered screen keeps its layout without help. */
export const KeepMeasured = () => null;
