/** A browser reads a picked file in place, and keeps no copy. */
export async function erasePickedFiles() {}
