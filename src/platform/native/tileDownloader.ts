import {downloadFile, stopDownload} from '@dr.pogodin/react-native-fs';
import type {DownloadResultT} from '@dr.pogodin/react-native-fs';
import type {TileDownloader, TileRequest} from '../tileDownloader';
import {applyTimeout} from './applyTimeout';

const DOWNLOAD_TIMEOUT_MS = 20_000;

async function requestFile({url, headers, outputPath}: TileRequest): Promise<DownloadResultT> {
  let responseHead: DownloadResultT | undefined;
  const {jobId, promise} = downloadFile({
    fromUrl: url,
    toFile: outputPath,
    headers,
    // The iOS URL cache would keep a second copy and answer conditional requests itself.
    cacheable: false,
    begin: head => {
      responseHead = {...head, bytesWritten: 0};
    },
  });

  try {
    // An interrupted iOS download may never settle.
    return await applyTimeout(promise, DOWNLOAD_TIMEOUT_MS, `Download of ${url}`);
  } catch (error) {
    stopDownload(jobId);
    // Android rejects a response outside 2xx that has no body, such as 304 Not Modified.
    if (responseHead && responseHead.statusCode >= 300) {
      return responseHead;
    }
    throw error;
  }
}

export const tileDownloader: TileDownloader = {
  async downloadTile(request) {
    const {statusCode, headers = {}, bytesWritten} = await requestFile(request);
    // iOS resolves even if it could not move the body to the output path.
    if (statusCode === 200 && bytesWritten === 0) {
      throw new Error(`Download of ${request.url} wrote 0 bytes to "${request.outputPath}"`);
    }
    return {
      status: statusCode,
      headers: Object.fromEntries(
        Object.entries(headers).map(([name, value]) => [name.toLowerCase(), value]),
      ),
      byteLength: bytesWritten,
    };
  },
};
