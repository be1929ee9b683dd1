import { newDevice, syncInTurn } from '../../test/devices';
import { aChild, anEvent } from '../../test/records';
import { newPostgresDatabase, POSTGRES_URL } from '../../test/standIns/database';
import { startStandIn } from '../../test/standIns/server';

(POSTGRES_URL ? describe : describe.skip)('two servers on one PostgreSQL', () => {
  let database, servers, devices, child;
  beforeAll(async () => {
    database = await newPostgresDatabase();
    servers = await Promise.all([0, 1].map(() => startStandIn({ DATABASE_URL: database.url })));
  });
  afterAll(async () => {
    for (const server of servers) await server.close();
    await database.drop();
  });
  beforeEach(async () => {
    const { token } = await servers[0].signIn();
    devices = await Promise.all([0, 1, 2, 3].map((n) => newDevice(servers[n % 2], token)));
    child = await devices[0].save('children', aChild());
    await syncInTurn(...devices);
  });

  test('four devices that write and pull at once miss nothing, photos included', async () => {
    const photoId = await devices[0].addPhoto();
    await devices[0].edit('children', child, { photoId });
    await Promise.all(
      devices.map(async (device) => {
        for (let n = 0; n < 40; n++) await device.save('events', anEvent(child, 'mood')).then(device.sync);
      }),
    );
    await syncInTurn(...devices);
    for (const device of devices) {
      expect(await device.list('events')).toHaveLength(160);
      expect(await device.photo(photoId)).not.toBeNull();
    }
  });

  test('of four edits that race, one is stored and three are conflicts', async () => {
    for (const [n, device] of devices.entries()) await device.edit('children', child, { name: `Name ${n}` });
    await Promise.all(devices.map((device) => device.sync()));
    expect((await Promise.all(devices.map((device) => device.conflicts()))).flat()).toHaveLength(3);
  });
});
