import type {ComponentType} from 'react';
import type {CameraPermission, CameraViewProps} from './camera';
import type {Connectivity} from './connectivity';
import type {Device} from './device';
import type {DocumentPicker} from './documentPicker';
import type {FileSystem} from './fileSystem';
import type {Gallery} from './gallery';
import type {Geolocation} from './geolocation';
import type {ImageProcessor} from './imageProcessor';
import type {KeyValueStorage} from './keyValueStorage';
import type {MapViewProps, TileSupport} from './map';
import type {ShareSheet} from './shareSheet';
import type {Sqlite} from './sqlite';
import type {TileDownloader} from './tileDownloader';
import type {ZipArchive} from './zipArchive';

/** The capabilities that services use. None needs React, so services also run in Node. */
export interface HeadlessPlatform {
  cameraPermission: CameraPermission;
  connectivity: Connectivity;
  device: Device;
  documentPicker: DocumentPicker;
  fileSystem: FileSystem;
  gallery: Gallery;
  geolocation: Geolocation;
  imageProcessor: ImageProcessor;
  keyValueStorage: KeyValueStorage;
  shareSheet: ShareSheet;
  sqlite: Sqlite;
  tileDownloader: TileDownloader;
  tileSupport: TileSupport;
  zipArchive: ZipArchive;
}

/** Everything that the app needs from the device. The entry point passes it to `App`. */
export interface Platform extends HeadlessPlatform {
  CameraView: ComponentType<CameraViewProps>;
  /** Null in a debug build without a Google Maps key, where mounting a map would crash. */
  MapView: ComponentType<MapViewProps> | null;
}
