import path from 'node:path';

import { defaultDataDir, serve } from './lib/serve.mjs';

// A database of its own keeps the samples apart from real content.
await serve({ SAMPLE_CONTENT: '1', DATA_DIR: path.join(defaultDataDir, 'demo') });
