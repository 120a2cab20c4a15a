export async function recordEvents() {}
