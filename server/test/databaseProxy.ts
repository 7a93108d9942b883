import { once } from 'node:events';
import { connect, createServer, type AddressInfo, type Socket } from 'node:net';
import { pipeline } from 'node:stream';

export interface DatabaseProxy {
  databaseUrl: string;
  /** Closes the open connections and refuses new ones, as a stopped server does. */
  stop(): Promise<void>;
  restart(): Promise<void>;
  /** Keeps the open connections but forwards no more requests. */
  stall(): void;
}

/** Starts a loopback TCP proxy, so that a test can interrupt a database that others share. */
export async function startDatabaseProxy(targetUrl: string): Promise<DatabaseProxy> {
  const target = new URL(targetUrl);
  const sockets: Socket[] = [];
  const server = createServer(socket => {
    sockets.push(socket);
    pipeline(socket, connect(Number(target.port || 5432), target.hostname), socket, () => {});
  });

  async function startListening(port: number): Promise<void> {
    await once(server.listen(port, '127.0.0.1'), 'listening');
  }

  await startListening(0);
  const { port } = server.address() as AddressInfo;

  return {
    databaseUrl: Object.assign(new URL(targetUrl), { host: `127.0.0.1:${port}` }).href,
    async stop() {
      sockets.forEach(socket => socket.destroy());
      await new Promise(resolve => server.close(resolve));
    },
    restart: () => startListening(port),
    stall: () => sockets.forEach(socket => socket.unpipe()),
  };
}
