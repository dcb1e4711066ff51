import type {TileSupport} from '@/platform/map';
import type {HeadlessPlatform} from '@/platform/Platform';
import {type CameraPermissionControls, createCameraPermission} from './cameraPermission';
import {type ConnectivityControls, createConnectivity} from './connectivity';
import {DEFAULT_FREE_SPACE, MemoryDisk} from './core/MemoryDisk';
import {type FaultKind, NativeBridge, type StandInStorage} from './core/NativeBridge';
import {
  createDevice,
  type DeviceControls,
  type DeviceOptions,
  type OperatingSystem,
} from './device';
import {createDocumentPicker, type DocumentPickerControls} from './documentPicker';
import {createFileSystem} from './fileSystem';
import {createGallery, type GalleryControls} from './gallery';
import {createGeolocation, type GeolocationControls} from './geolocation';
import {createImageProcessor} from './imageProcessor';
import {createKeyValueStorage} from './keyValueStorage';
import {createShareSheet, type ShareSheetControls} from './shareSheet';
import {createSqlite, type SqliteControls} from './sqlite';
import type {SqliteEngine} from './sqlite/SqliteEngine';
import {createSqlJsEngine} from './sqlite/sqlJsEngine';
import {createTileDownloader, type TileDownloaderControls} from './tileDownloader';
import {createZipArchive} from './zipArchive';

const TILE_SUPPORT: Record<OperatingSystem, TileSupport> = {
  android: {hasNativeOverzoom: true, cacheFileSuffix: ''},
  ios: {hasNativeOverzoom: false, cacheFileSuffix: '.png'},
};

export interface HeadlessPlatformOptions extends DeviceOptions {
  /** Selects the tile support and the SQL parameter binding. The default is 'android'. */
  operatingSystem?: OperatingSystem;
  /** The default is sql.js. */
  sqliteEngine?: SqliteEngine;
}

/** Controls the simulated device from outside the app. */
export interface Simulator
  extends
    StandInStorage,
    CameraPermissionControls,
    ConnectivityControls,
    DeviceControls,
    DocumentPickerControls,
    GalleryControls,
    GeolocationControls,
    ShareSheetControls,
    SqliteControls,
    TileDownloaderControls {
  /** Writes reduce the free space, and removals increase it. */
  setFreeSpace(byteCount: number): void;
  setStorageFull(isFull: boolean): void;
  /** Triggers the fault after `successfulCallCount` more storage calls. */
  scheduleFault(kind: FaultKind, successfulCallCount: number): void;
  /** Ends the process: connections close, open transactions are lost and files remain. */
  restartApp(): void;
}

export interface SimulatedDevice {
  platform: HeadlessPlatform;
  simulator: Simulator;
}

export function createHeadlessPlatform(options: HeadlessPlatformOptions = {}): SimulatedDevice {
  const {operatingSystem = 'android', sqliteEngine = createSqlJsEngine()} = options;
  const disk = new MemoryDisk();
  const bridge = new NativeBridge(disk);
  const storage = {disk, bridge};
  const [cameraPermission, cameraPermissionControls] = createCameraPermission();
  const [connectivity, connectivityControls] = createConnectivity();
  const [device, deviceControls] = createDevice(options);
  const [documentPicker, documentPickerControls] = createDocumentPicker(storage);
  const [gallery, galleryControls] = createGallery(storage);
  const [geolocation, geolocationControls] = createGeolocation();
  const [shareSheet, shareSheetControls] = createShareSheet(storage);
  const [sqlite, sqliteControls] = createSqlite(storage, sqliteEngine, operatingSystem);
  const [tileDownloader, tileControls] = createTileDownloader(
    storage,
    connectivityControls.isOnline,
  );

  return {
    platform: {
      cameraPermission,
      connectivity,
      device,
      documentPicker,
      fileSystem: createFileSystem(storage),
      gallery,
      geolocation,
      imageProcessor: createImageProcessor(storage),
      keyValueStorage: createKeyValueStorage(storage),
      shareSheet,
      sqlite,
      tileDownloader,
      tileSupport: TILE_SUPPORT[operatingSystem],
      zipArchive: createZipArchive(storage),
    },
    simulator: {
      ...storage,
      ...cameraPermissionControls,
      ...connectivityControls,
      ...deviceControls,
      ...documentPickerControls,
      ...galleryControls,
      ...geolocationControls,
      ...shareSheetControls,
      ...sqliteControls,
      ...tileControls,
      setFreeSpace(byteCount) {
        disk.freeSpace = byteCount;
      },
      setStorageFull(isFull) {
        disk.freeSpace = isFull ? 0 : DEFAULT_FREE_SPACE;
      },
      scheduleFault: bridge.scheduleFault.bind(bridge),
      restartApp() {
        sqliteControls.closeAllDatabases();
        bridge.clearFault();
      },
    },
  };
}
