/** Something on this machine needs mending; the message is one sentence on what to do. */
export class Advice extends Error {}

/** Runs a script's main function, and ends with the bare sentence when it throws advice. */
export async function runScript(main) {
  try {
    await main();
  } catch (error) {
    console.error(error instanceof Advice ? error.message : error);
    process.exit(1);
  }
}
