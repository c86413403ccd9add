/** Something that whoever runs the server must put right. Printed as it is, with no stack trace. */
export class OperatorError extends Error {}
