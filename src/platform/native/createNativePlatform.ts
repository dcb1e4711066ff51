import {createAsyncStorage} from '@react-native-async-storage/async-storage';
import type {Platform} from '../Platform';
import {cameraPermission} from './cameraPermission';
import {CameraView} from './CameraView';
import {createConnectivity} from './connectivity';
import {createDevice} from './device';
import {createDocumentPicker} from './documentPicker';
import {fileSystem} from './fileSystem';
import {gallery} from './gallery';
import {createGeolocation} from './geolocation';
import {imageProcessor} from './imageProcessor';
import {getTileSupport} from './map/getTileSupport';
import {MapView} from './map/MapView';
import {shareSheet} from './shareSheet';
import {createSqlite} from './sqlite';
import {tileDownloader} from './tileDownloader';
import {zipArchive} from './zipArchive';

export function createNativePlatform(hasMapsApiKey: boolean): Platform {
  return {
    cameraPermission,
    connectivity: createConnectivity(),
    device: createDevice(),
    documentPicker: createDocumentPicker(),
    fileSystem,
    gallery,
    geolocation: createGeolocation(),
    imageProcessor,
    keyValueStorage: createAsyncStorage('settings'),
    shareSheet,
    sqlite: createSqlite(),
    tileDownloader,
    tileSupport: getTileSupport(),
    zipArchive,
    CameraView,
    MapView: hasMapsApiKey ? MapView : null,
  };
}
