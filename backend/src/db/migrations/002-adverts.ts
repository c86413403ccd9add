export const adverts = ``;
