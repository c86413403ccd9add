export const hiring = ``;
