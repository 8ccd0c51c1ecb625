import { realpathSync } from 'node:fs';

import { SERVED, setUp } from './builds.js';
import { fromRoot } from './run.js';

// `prepare` is the only script that an install from git runs before packing. npm also runs it
// after an install in a checkout, which needs no build.
const { npm_lifecycle_event: event, npm_config_local_prefix: project = '.' } = process.env;
const isOwnInstall = event === 'prepare' && realpathSync(project) === realpathSync(fromRoot('.'));

if (!isOwnInstall) await setUp(SERVED);
