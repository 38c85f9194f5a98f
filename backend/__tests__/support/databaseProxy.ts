import { once } from 'node:events';
import net from 'node:net';
import { Client } from 'pg';

function connectToDatabase(databaseUrl) {
  const { host, port } = new Client(databaseUrl);
  return host.startsWith('/')
    ? net.connect(`${host}/.s.PGSQL.${port}`)
    : net.connect(port, host);
}

/** A TCP proxy in front of PostgreSQL, whose mode is 'up', 'down' or 'hanging'. */
export async function startDatabaseProxy(databaseUrl) {
  const sockets = new Set();
  let mode = 'up';

  function applyMode(socket) {
    if (mode === 'down') {
      socket.destroy();
    } else if (mode === 'hanging') {
      // The connection never recovers, as after a failover that sent no reset.
      socket.unpipe().resume();
    }
  }

  function forwardData(source, destination) {
    sockets.add(source);
    source.pipe(destination);
    source.on('error', () => destination.destroy());
    source.on('close', () => destination.destroy());
    applyMode(source);
  }

  function setMode(newMode) {
    mode = newMode;
    sockets.forEach(applyMode);
  }

  const server = net.createServer(clientSocket => {
    const databaseSocket = connectToDatabase(databaseUrl);
    forwardData(clientSocket, databaseSocket);
    forwardData(databaseSocket, clientSocket);
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');

  const proxiedUrl = new URL(databaseUrl);
  proxiedUrl.searchParams.set('host', '127.0.0.1');
  proxiedUrl.searchParams.set('port', server.address().port);
  return {
    databaseUrl: proxiedUrl.href,
    setMode,
    async stop() {
      setMode('down');
      await once(server.close(), 'close');
    },
  };
}
