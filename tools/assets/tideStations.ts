export async function writeTideStations(): Promise<void> {}
