import { execFileSync } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { chownSync, mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { createServer } from 'node:net';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { findProgram } from './programs.mjs';

async function freePort() {
  const probe = createServer().listen(0, '127.0.0.1');
  await once(probe, 'listening');
  const { port } = probe.address();
  await once(probe.close(), 'close');
  return port;
}

/** PostgreSQL refuses to run as root, as CI often is. */
function unprivilegedUser() {
  if (process.getuid?.() !== 0) return {};
  const id = (flag) => Number(execFileSync('id', [flag, 'nobody'], { encoding: 'utf8' }));
  return { uid: id('-u'), gid: id('-g') };
}

/** Starts an empty PostgreSQL on loopback and gives its address. It is stopped and erased when this process ends. */
export async function startPostgres() {
  const folder = mkdtempSync(path.join(tmpdir(), 'diary-postgres-'));
  const user = unprivilegedUser();
  if (user.uid) chownSync(folder, user.uid, user.gid);
  const call = (program, ...args) =>
    execFileSync(findProgram(program), ['-D', 'data', ...args], {
      cwd: folder,
      stdio: ['ignore', 'ignore', 'inherit'],
      ...user,
    });

  const password = randomUUID();
  writeFileSync(path.join(folder, 'password'), password);
  call('initdb', '-U', 'diary', '--pwfile=password', '--auth=scram-sha-256', '-E', 'UTF8', '--no-locale', '--no-sync');
  const port = await freePort();
  call('pg_ctl', '-l', 'log', '-o', `-h 127.0.0.1 -p ${port} -k '' -c fsync=off`, '--wait', 'start');
  process.on('exit', () => {
    call('pg_ctl', '-m', 'immediate', 'stop');
    rmSync(folder, { recursive: true });
  });
  return `postgres://diary:${password}@127.0.0.1:${port}/postgres`;
}
