export interface ImageSize {
  width: number;
  height: number;
}

/** A square in pixels, measured from the top left corner of the image. */
export interface CropSquare {
  x: number;
  y: number;
  size: number;
}

/** A full disk gives the AppError `storageFull`, an undecodable source `photoUnreadable`. */
export interface ImageProcessor {
  /** Writes an upright JPEG whose long edge is at most `maxEdge` pixels. Never enlarges. */
  writeJpeg(sourcePath: string, targetPath: string, maxEdge: number): Promise<ImageSize>;
  /** Writes `crop`, scaled to `outputSize` pixels square, as a PNG. */
  writeEnlargedCrop(
    sourcePath: string,
    targetPath: string,
    crop: CropSquare,
    outputSize: number,
  ): Promise<void>;
  /** Removes every temporary image file that the camera and the gallery have written. */
  removeTemporaryImages(): Promise<void>;
}
