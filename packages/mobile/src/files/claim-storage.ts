/** A tablet runs one copy of the app, so its files are its own from the start. */
export async function claimStorage(_onWaiting: () => void): Promise<void> {}
