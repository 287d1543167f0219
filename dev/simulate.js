import { program } from 'commander';
import { runSeeds } from './simulation/runSeeds.js';
import { startStandInBackend } from './standInBackend.js';

program
  .name('npm run simulate --')
  .description('Syncs three devices through seeded faults.')
  .argument('[seeds]', 'how many seeds to run', Number, 10000)
  .option('--first <seed>', 'the seed to start from', Number, 1)
  .action(async (seeds, { first }) => {
    const backend = await startStandInBackend();
    const { faults, failures } = await runSeeds(backend, { first, seeds });
    await backend.close();
    console.table(faults);
    failures.forEach(({ seed, message }) =>
      console.log(`Seed ${seed}: ${message}`),
    );
    console.log(`${failures.length} of ${seeds} seeds failed.`);
    process.exitCode = failures.length > 0 ? 1 : 0;
  });

await program.parseAsync();
