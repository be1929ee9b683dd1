// The content security policy forbids the code generation that zod would try. This is `z.config({ jitless: true })`,
// set through zod's global so that launch need not load zod.
Object.assign(globalThis, { __zod_globalConfig: { jitless: true } });
