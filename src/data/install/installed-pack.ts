/** Opens the installed bundle, if there is one, into `openPackAtom`. */
export async function openInstalledPack(): Promise<void> {}
