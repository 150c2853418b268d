import { existsSync } from 'node:fs';

/** Something that the person running a command must set or start. It prints without a stack trace. */
export class SetupError extends Error {}

/** Runs a command with `.env` loaded, and ends it with one plain message if the set-up is wrong. */
export const runCommand = async (command: () => Promise<void>): Promise<void> => {
  if (existsSync('.env')) process.loadEnvFile();
  try {
    await command();
  } catch (error) {
    console.error(error instanceof SetupError ? error.message : error);
    process.exit(1);
  }
};
