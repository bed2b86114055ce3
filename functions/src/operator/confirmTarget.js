import { AppError } from "@threadmark/domain";

/**
 * Says which database a command will use. Before a write to a real project, the operator must type
 * its id, unless `yes` is set. `terminal` is `{ print(line), ask(question) }`.
 */
export async function confirmTarget({ project, emulator, yes, isReadOnly }, terminal) {
  if (emulator) {
    terminal.print(`Target: the Firestore emulator at ${emulator} (project ${project})`);
    return;
  }
  terminal.print(`Target: the REAL Firebase project ${project}`);
  if (yes || isReadOnly) return;
  const answer = await terminal.ask("Type the project id to continue: ");
  if (answer.trim() !== project) {
    throw new AppError("cancelled", `The answer was not "${project}", so nothing was written`);
  }
}
