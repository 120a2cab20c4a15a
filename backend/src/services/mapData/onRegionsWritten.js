export async function onRegionsWritten() {}
