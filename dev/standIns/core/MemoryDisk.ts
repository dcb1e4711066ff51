import {AppError} from '@/domain/errors/AppError';
import type {DirectoryEntry} from '@/platform/fileSystem';

export const DOCUMENT_DIRECTORY = '/app/documents';
export const CACHE_DIRECTORY = '/app/cache';
export const DATABASE_DIRECTORY = '/app/databases';
export const TEMPORARY_IMAGE_DIRECTORY = '/app/temporary-images';
export const DEFAULT_FREE_SPACE = 16 * 1024 ** 3;

/** Read on demand, so that an open database is not serialized after every statement. */
export interface FileContent {
  byteLength: number;
  readBytes(): Uint8Array;
}

type Directory = Map<string, DiskNode>;
type DiskNode = Directory | FileContent;

function splitPath(path: string): string[] {
  const segments = path.split('/').filter(segment => segment !== '' && segment !== '.');
  if (!path.startsWith('/') || segments.includes('..')) {
    throw new Error(`EINVAL: path must be absolute and have no ".." segment: ${path}`);
  }
  return segments;
}

export function getParentPath(path: string): string {
  return `/${splitPath(path).slice(0, -1).join('/')}`;
}

/** Synchronous storage that all stand-ins share. It survives a simulated restart. */
export class MemoryDisk {
  /** Called for each file and directory that is created, replaced or removed. */
  onPathChange: ((path: string) => void) | null = null;
  freeSpace = DEFAULT_FREE_SPACE;
  /** While true, writes and removals leave `freeSpace` unchanged. */
  isFreeSpaceFixed = false;
  private readonly root: Directory = new Map();

  constructor() {
    [DOCUMENT_DIRECTORY, CACHE_DIRECTORY, DATABASE_DIRECTORY, TEMPORARY_IMAGE_DIRECTORY].forEach(
      path => this.makeDirectory(path),
    );
  }

  getPathKind(path: string): 'file' | 'directory' | 'missing' {
    const node = this.findNode(path);
    if (!node) {
      return 'missing';
    }
    return node instanceof Map ? 'directory' : 'file';
  }

  getFile(path: string): FileContent {
    const node = this.findNode(path);
    if (!node || node instanceof Map) {
      throw new Error(`ENOENT: no such file: ${path}`);
    }
    return node;
  }

  readFile(path: string): Uint8Array {
    return this.getFile(path).readBytes();
  }

  listDirectory(path: string): DirectoryEntry[] {
    return Array.from(this.getDirectory(path), ([name, node]) =>
      node instanceof Map
        ? {name, isDirectory: true, byteLength: 0}
        : {name, isDirectory: false, byteLength: node.byteLength},
    );
  }

  /** Returns the sorted absolute paths of all files below `directory`, which may be missing. */
  listFilesRecursively(directory: string): string[] {
    const paths: string[] = [];
    this.visitTree(directory, (path, node) => {
      if (!(node instanceof Map)) {
        paths.push(path);
      }
    });
    return paths.sort();
  }

  assertFreeSpace(byteLength: number, path: string): void {
    if (byteLength > this.freeSpace || this.freeSpace === 0) {
      throw new AppError(
        'storageFull',
        `ENOSPC: cannot write ${byteLength} bytes to ${path} with freeSpace ${this.freeSpace}`,
      );
    }
  }

  makeDirectory(path: string): void {
    const kind = this.getPathKind(path);
    if (kind === 'file') {
      throw new Error(`EEXIST: path is a file: ${path}`);
    }
    if (kind === 'missing') {
      this.assertFreeSpace(0, path);
      this.makeDirectory(getParentPath(path));
      this.attachNode(path, new Map());
    }
  }

  /** Like a real disk, a write that exceeds the free space leaves a truncated file. */
  writeFile(path: string, bytes: Uint8Array): void {
    this.setFileContent(path, {byteLength: 0, readBytes: () => new Uint8Array()});
    const writtenBytes = bytes.subarray(0, this.freeSpace);
    this.setFileContent(path, {byteLength: writtenBytes.length, readBytes: () => writtenBytes});
    if (writtenBytes.length < bytes.length) {
      this.assertFreeSpace(bytes.length - writtenBytes.length, path);
    }
  }

  /** Does not check the free space. */
  setFileContent(path: string, content: FileContent): void {
    if (this.getPathKind(path) === 'directory') {
      throw new Error(`EISDIR: path is a directory: ${path}`);
    }
    this.removePath(path);
    this.attachNode(path, content);
  }

  movePath(sourcePath: string, targetPath: string): void {
    const node = this.findNode(sourcePath);
    if (!node) {
      throw new Error(`ENOENT: no such file or directory: ${sourcePath}`);
    }
    this.getDirectory(getParentPath(targetPath));
    this.removePath(sourcePath);
    this.removePath(targetPath);
    this.attachNode(targetPath, node);
  }

  removePath(path: string): void {
    if (this.findNode(path)) {
      this.recordChange(path, 1);
      this.getDirectory(getParentPath(path)).delete(splitPath(path).at(-1) ?? '');
    }
  }

  private attachNode(path: string, node: DiskNode): void {
    this.getDirectory(getParentPath(path)).set(splitPath(path).at(-1) ?? '', node);
    this.recordChange(path, -1);
  }

  private recordChange(rootPath: string, freeSpaceSign: 1 | -1): void {
    this.visitTree(rootPath, (path, node) => {
      if (!(node instanceof Map) && !this.isFreeSpaceFixed) {
        this.freeSpace = Math.max(0, this.freeSpace + freeSpaceSign * node.byteLength);
      }
      this.onPathChange?.(path);
    });
  }

  private visitTree(rootPath: string, visitor: (path: string, node: DiskNode) => void): void {
    const visitNode = (path: string, node: DiskNode): void => {
      visitor(path, node);
      if (node instanceof Map) {
        node.forEach((child, name) => visitNode(`${path}/${name}`, child));
      }
    };
    const rootNode = this.findNode(rootPath);
    if (rootNode) {
      visitNode(['', ...splitPath(rootPath)].join('/'), rootNode);
    }
  }

  private findNode(path: string): DiskNode | undefined {
    return splitPath(path).reduce<DiskNode | undefined>(
      (node, segment) => (node instanceof Map ? node.get(segment) : undefined),
      this.root,
    );
  }

  private getDirectory(path: string): Directory {
    const node = this.findNode(path);
    if (!(node instanceof Map)) {
      throw new Error(`ENOENT: no such directory: ${path}`);
    }
    return node;
  }
}
