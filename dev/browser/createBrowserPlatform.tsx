import type {Platform} from '@/platform/Platform';
import {readExportedFile} from '../standIns/core/ExternalFile';
import type {SimulatedDevice} from '../standIns/createHeadlessPlatform';
import {createPickedDocument} from '../standIns/documentPicker';
import {writeTemporaryImage} from '../standIns/images/writeTemporaryImage';
import {getObjectUrl} from './blobs';
import {CanvasCameraView} from './camera/CanvasCameraView';
import {createCanvasImageProcessor} from './canvasImageProcessor';
import {downloadFile, pickHostFiles} from './hostFiles';
import {LeafletMapView} from './map/LeafletMapView';

/** Adds the map and the camera, and replaces the stand-ins that a browser can do for real. */
export function createBrowserPlatform({platform, simulator}: SimulatedDevice): Platform {
  const {disk} = simulator;
  return {
    ...platform,
    fileSystem: {...platform.fileSystem, getFileUri: path => getObjectUrl(disk, path)},
    imageProcessor: createCanvasImageProcessor(simulator),
    documentPicker: {
      async pickDocument() {
        const [file] = await pickHostFiles();
        return file ? createPickedDocument(simulator, file) : null;
      },
      async saveDocument(sourcePath, mimeType) {
        downloadFile(readExportedFile(disk, sourcePath, mimeType));
        return true;
      },
    },
    gallery: {
      async pickImages() {
        const files = await pickHostFiles({accept: 'image/*', multiple: true});
        return files.map(({bytes}) => writeTemporaryImage(disk, bytes));
      },
    },
    shareSheet: {
      async shareFile(path, mimeType) {
        await platform.shareSheet.shareFile(path, mimeType);
        simulator.sharedFiles.splice(0).forEach(downloadFile);
      },
    },
    CameraView: props => <CanvasCameraView {...props} disk={disk} />,
    MapView: props => <LeafletMapView {...props} disk={disk} />,
  };
}
