import {
  downloadBeginListeners,
  fileSystemModule,
} from '../../../tests/support/nativeModules/fakeFileSystemModule';
import {tileDownloader} from './tileDownloader';

const REQUEST = {
  url: 'https://tiles.invalid/1/0/0.png',
  headers: {'User-Agent': 'Lintel/1.0.0'},
  outputPath: '/tile',
};

function rejectAfterHeaders(statusCode, message) {
  fileSystemModule.downloadFile.mockImplementationOnce(async ({jobId}) => {
    downloadBeginListeners.forEach(listener => listener({jobId, statusCode, headers: {ETag: 'a'}}));
    throw new Error(message);
  });
}

beforeEach(() => jest.useFakeTimers());

test('sends the headers and returns the response headers in lower case', async () => {
  fileSystemModule.downloadFile.mockResolvedValueOnce({
    statusCode: 200,
    bytesWritten: 900,
    headers: {'Cache-Control': 'max-age=60'},
  });

  expect(await tileDownloader.downloadTile(REQUEST)).toEqual({
    status: 200,
    byteLength: 900,
    headers: {'cache-control': 'max-age=60'},
  });
  expect(fileSystemModule.downloadFile).toHaveBeenCalledWith(
    expect.objectContaining({
      fromUrl: REQUEST.url,
      toFile: '/tile',
      headers: REQUEST.headers,
      cacheable: false,
    }),
  );
});

test('resolves for a 304 response, which Android rejects', async () => {
  rejectAfterHeaders(304, 'Stream closed');

  expect(await tileDownloader.downloadTile(REQUEST)).toEqual({
    status: 304,
    byteLength: 0,
    headers: {etag: 'a'},
  });
});

test('rejects a download that fails during the body', async () => {
  rejectAfterHeaders(200, 'Connection reset');

  await expect(tileDownloader.downloadTile(REQUEST)).rejects.toThrow('Connection reset');
});

test('rejects a 200 response that iOS could not store', async () => {
  fileSystemModule.downloadFile.mockResolvedValueOnce({statusCode: 200, bytesWritten: 0});

  await expect(tileDownloader.downloadTile(REQUEST)).rejects.toThrow('wrote 0 bytes');
});

test('stops a download that never settles', async () => {
  fileSystemModule.downloadFile.mockReturnValueOnce(new Promise(() => {}));

  const download = tileDownloader.downloadTile(REQUEST);
  jest.runAllTimers();

  await expect(download).rejects.toThrow('timed out');
  expect(fileSystemModule.stopDownload).toHaveBeenCalledTimes(1);
});
