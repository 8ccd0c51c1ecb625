import { realpathSync } from 'node:fs';

import { SERVED, setUp } from './builds.js';
import { fromRoot } from './run.js';

// `prepare` is the only script that an install from git runs before packing. npm also runs it
// after an install in a checkout, which needs no build.
const event = process.env.npm_lifecycle_event;
const project = process.env.npm_config_local_prefix ?? '.';
const isOwnInstall = event === 'prepare' && realpathSync(project) === realpathSync(fromRoot('.'));

if (!isOwnInstall) await setUp(SERVED);
