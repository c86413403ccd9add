/** A browser has no geocoder. */
export const locateAddress = async () => null;
