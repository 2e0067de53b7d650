/** Runs an entry point. A failure prints its message on one line and exits with status 1. */
export async function runCommand(command) {
  try {
    await command();
  } catch (error) {
    console.error(error.message);
    process.exit(1);
  }
}
