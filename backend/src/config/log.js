/** Of an error only the stack is written: its other properties may hold what a person typed. */
export function createLog({ logLevel }) {
  const line = (text) => `${new Date().toISOString()} ${text}\n`;
  const unwritten = [];
  const flush = () => process.stdout.write(unwritten.splice(0).join(''));
  return {
    info(message) {
      if (logLevel !== 'info') return;
      // One write for all the lines of this turn of the event loop.
      if (unwritten.push(line(message)) === 1) setImmediate(flush);
    },
    error(message, error) {
      if (logLevel === 'silent') return;
      process.stderr.write(line(error ? `${message}: ${error.stack ?? error.message}` : message));
    },
  };
}
