import { installMissing } from './lib/install.mjs';

await installMissing({ dev: true });
