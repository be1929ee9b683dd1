import { RECORD_FORMAT as format } from '../../domain/api/sync';
import { changeOf } from '../../test/changes';

/** Push and pull with no app, keeping the cursor as a device does. Rejects on any answer but 200. */
export function syncClient(token) {
  let since;
  async function call(server, path, body) {
    const response = await fetch(`${server.url.replace('localhost', '127.0.0.1')}/api/sync/${path}`, {
      headers: { Authorization: `Bearer ${token}`, 'Content-Type': 'application/json' },
      ...(body && { method: 'POST', body: JSON.stringify(body) }),
    });
    if (!response.ok) throw new Error(`${response.status}: ${await response.text()}`);
    const answer = await response.json();
    since = answer.cursor;
    return answer;
  }
  return {
    push: (server, kind, records) =>
      call(server, 'push', { format, since, changes: records.map((record) => changeOf(kind, record)) }),
    async pullAll(server) {
      const pages = [];
      do pages.push(await call(server, `pull?format=${format}&since=${since ?? ''}`));
      while (pages.at(-1).more);
      return pages.flatMap(({ copies }) => copies);
    },
  };
}
