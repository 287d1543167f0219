// Runs one of the app's own rules from the command line and prints its result as JSON.
import fs from 'node:fs';
import { program } from 'commander';
import { createTranslator } from '../src/localization/translator.js';
import { Refusal, describeError } from '../src/rules/Refusal.js';

const asJson =
  run =>
  async (...values) =>
    console.log(JSON.stringify(await run(...values)));

program.name('npm run -s inspect --');
for (const file of fs.readdirSync(new URL('inspect', import.meta.url))) {
  const { addCommand } = await import(`./inspect/${file}`);
  addCommand(program, asJson);
}

await program.parseAsync().catch(error => {
  const { t } = createTranslator({ device: { getLocale: () => 'en' } });
  program.error(
    error instanceof Refusal ? describeError(error, t) : error.message,
  );
});
