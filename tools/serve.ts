import { createServer, type Server } from 'node:http';
import type { AddressInfo } from 'node:net';
import sirv from 'sirv';

import { InputError } from '../src/lib/basics/inputError';

export type Host = { server: Server; url: string };

/** A static host. `mounts` maps a path prefix to a folder, and the first prefix that matches serves. */
export async function serveFolders(mounts: Record<string, string>, port: number, host = '127.0.0.1'): Promise<Host> {
  const routes = Object.entries(mounts).map(([prefix, dir]) => ({
    prefix,
    serve: sirv(dir, { dev: true, etag: true }),
  }));
  const server = createServer((request, response) => {
    response.setHeader('Access-Control-Allow-Origin', '*');
    const route = routes.find(({ prefix }) => request.url?.startsWith(prefix));
    if (!route) return response.writeHead(404).end();
    request.url = request.url?.slice(route.prefix.length - 1);
    return route.serve(request, response);
  });
  await new Promise<void>((resolve, reject) => {
    server.once('error', (error) => reject(new InputError(`cannot listen on ${host}:${port}: ${error.message}`)));
    server.listen(port, host, resolve);
  });
  return { server, url: `http://${host}:${(server.address() as AddressInfo).port}/` };
}
