import type {TileDownloader, TileRequest} from '@/platform/tileDownloader';
import type {StandInStorage} from './core/NativeBridge';
import {generatePng} from './images/generatePng';

const DEFAULT_TILE = generatePng({width: 256, height: 256});

export interface TileServerResponse {
  status: number;
  /** Header names must be in lower case. */
  headers?: Record<string, string>;
  /** The default is a generated PNG. Written only if `status` is 200. */
  body?: Uint8Array;
}

/** Throw to simulate a network error. */
export type TileServer = (request: TileRequest) => TileServerResponse | Promise<TileServerResponse>;

export interface TileDownloaderControls {
  setTileServer(server: TileServer): void;
  /** Every request so far, including those made while offline. */
  tileRequests: TileRequest[];
}

/** Never opens a network connection. */
export function createTileDownloader(
  {disk, bridge}: StandInStorage,
  isOnline: () => boolean,
): [TileDownloader, TileDownloaderControls] {
  const tileRequests: TileRequest[] = [];
  let handleRequest: TileServer = () => ({status: 200});
  return [
    {
      downloadTile: request =>
        bridge.runCall(async () => {
          tileRequests.push(request);
          if (!isOnline()) {
            throw new Error(`Network is unreachable for url ${request.url}`);
          }
          const {status, headers = {}, body = DEFAULT_TILE} = await handleRequest(request);
          if (status !== 200) {
            return {status, headers, byteLength: 0};
          }
          disk.writeFile(request.outputPath, body);
          return {status, headers, byteLength: body.length};
        }),
    },
    {
      setTileServer(server) {
        handleRequest = server;
      },
      tileRequests,
    },
  ];
}
