import { installIfMissing } from './install.js';
import { run } from './run.js';

// Runs one of the project's tools, installing it first if need be.
await installIfMissing();
if (!(await run(process.argv.slice(2)))) process.exit(1);
