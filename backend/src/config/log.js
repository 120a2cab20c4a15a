/** Of an error only the stack is written: its other properties may hold what a person typed. */
export function createLog({ logLevel }) {
  const line = (text) => `${new Date().toISOString()} ${text}\n`;
  return {
    info(message) {
      if (logLevel === 'info') process.stdout.write(line(message));
    },
    error(message, error) {
      if (logLevel === 'silent') return;
      process.stderr.write(line(error ? `${message}: ${error.stack ?? error.message}` : message));
    },
  };
}
