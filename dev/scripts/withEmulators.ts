import { ensureTestBackend } from './backend';
import { runProcess, runScript, SetupError } from './processes';

runScript(async () => {
  const [command, ...commandArguments] = process.argv.slice(2);
  if (!command) throw new SetupError('Usage: withEmulators.ts COMMAND [ARGUMENT...]');
  await ensureTestBackend();
  return runProcess(command, commandArguments);
});
