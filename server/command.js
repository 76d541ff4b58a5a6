import {readServerSettings} from './settings.js';

/** Runs a command with the environment's settings. A failure is one message and exit code 1. */
export async function runCommand(command) {
  try {
    await command(readServerSettings(process.env));
  } catch (error) {
    console.error(error.message);
    process.exit(1);
  }
}
