import {MAX_PHOTO_EDGE_PX} from '@/constants/limits';
import {hasErrorCode} from '@/domain/errors/AppError';
import type {ImageSize} from '@/platform/imageProcessor';
import type {HeadlessPlatform} from '@/platform/Platform';
import {createId} from '@/services/createId';
import {readFileHeader, type LocalFile} from '@/services/files/readFile';
import type {IncomingPhotoFile} from '@/types/projectImport';

const JPEG_SIGNATURE = [0xff, 0xd8, 0xff];

/** Windows ignores case, and a database may hold a name with its directory. */
function toLookupKey(path: string): string {
  return path
    .slice(Math.max(path.lastIndexOf('/'), path.lastIndexOf('\\')) + 1)
    .normalize()
    .toLowerCase();
}

/** The extracted media files. A name from the database is only a lookup key, never a path. */
export class MediaFiles {
  private readonly platform: HeadlessPlatform;
  private readonly outputDirectory: string;
  private readonly filesByName = new Map<string, LocalFile>();
  private readonly filesByStem = new Map<string, LocalFile>();

  private constructor(platform: HeadlessPlatform, outputDirectory: string) {
    this.platform = platform;
    this.outputDirectory = outputDirectory;
  }

  /** Converted images are written to the existing `outputDirectory`. */
  static async open(
    platform: HeadlessPlatform,
    mediaDirectories: readonly string[],
    outputDirectory: string,
  ): Promise<MediaFiles> {
    const media = new MediaFiles(platform, outputDirectory);
    for (const directory of mediaDirectories) {
      const entries = await platform.fileSystem.listDirectory(directory);
      for (const {name, byteLength} of entries.filter(entry => !entry.isDirectory)) {
        const file = {path: `${directory}/${name}`, byteLength};
        const key = toLookupKey(name);
        media.filesByName.set(key, file);
        media.filesByStem.set(key.replace(/(.)\.\w+$/, '$1'), file);
      }
    }
    return media;
  }

  /** GEM's tools name a file after its MEDIA_UID, and may leave FILENAME empty. */
  findFile(fileName: string, mediaId: string): LocalFile | undefined {
    return (
      this.filesByName.get(toLookupKey(fileName)) ?? this.filesByStem.get(toLookupKey(mediaId))
    );
  }

  /**
   * Returns a JPEG that is ready to store, or null if `file` is not an image. A photo that Lintel
   * exported has an `exportedSize` and is kept byte for byte, since each encoding loses quality.
   */
  async prepareJpeg(
    file: LocalFile,
    exportedSize: ImageSize | null,
  ): Promise<IncomingPhotoFile | null> {
    const {fileSystem, imageProcessor} = this.platform;
    if (exportedSize && (await this.hasJpegSignature(file))) {
      return {...exportedSize, sourcePath: file.path, byteLength: file.byteLength};
    }
    const sourcePath = `${this.outputDirectory}/${createId()}.jpg`;
    try {
      const size = await imageProcessor.writeJpeg(file.path, sourcePath, MAX_PHOTO_EDGE_PX);
      return {...size, sourcePath, byteLength: await fileSystem.getFileSize(sourcePath)};
    } catch (error) {
      if (hasErrorCode(error, 'photoUnreadable')) {
        return null;
      }
      throw error;
    }
  }

  private async hasJpegSignature(file: LocalFile): Promise<boolean> {
    const header = await readFileHeader(this.platform.fileSystem, file, JPEG_SIGNATURE.length);
    return JPEG_SIGNATURE.every((byte, index) => header[index] === byte);
  }
}
