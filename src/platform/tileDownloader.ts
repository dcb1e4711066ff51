export interface TileRequest {
  url: string;
  headers: Record<string, string>;
  /** Holds the body if the status is 200. Otherwise it may be absent or partial. */
  outputPath: string;
}

export interface TileResponse {
  status: number;
  /** Header names are in lower case. */
  headers: Record<string, string>;
  byteLength: number;
}

export interface TileDownloader {
  /** Resolves for any HTTP status. Rejects on a network error or a timeout. */
  downloadTile(request: TileRequest): Promise<TileResponse>;
}
