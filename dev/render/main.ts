import { buildAddon } from '../addon/buildAddon';
import { exitOnSignals, exitWithError } from '../commandLine';
import { renderFile } from './renderFile';
import { parseRenderOptions, USAGE } from './renderOptions';

async function runRenderCommand(commandArguments: string[]): Promise<void> {
  if (commandArguments.includes('--help')) {
    console.log(USAGE);
    return;
  }
  const options = parseRenderOptions(commandArguments);
  await buildAddon();
  await renderFile(options);
}

exitOnSignals();
runRenderCommand(process.argv.slice(2)).catch(exitWithError);
