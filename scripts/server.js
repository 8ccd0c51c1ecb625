import { SERVED, setUp } from './builds.js';
import { SERVER_BUNDLE } from './bundleServer.js';

const withPages = process.env.npm_lifecycle_event === 'start';
await setUp(withPages ? SERVED : ['server']);
if (withPages) console.error('\n▶ Starting (a new database first gets its demo data)');

// The server runs in this process, so signals reach it with nothing in between.
await import(`../${SERVER_BUNDLE}`);
