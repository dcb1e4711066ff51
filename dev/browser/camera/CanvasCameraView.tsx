import {type ReactElement, useEffect, useImperativeHandle, useRef, useState} from 'react';
import type {CameraViewProps} from '@/platform/camera';
import type {MemoryDisk} from '../../standIns/core/MemoryDisk';
import {writeTemporaryImage} from '../../standIns/images/writeTemporaryImage';
import {readBlob} from '../blobs';
import {drawFacade, FACADE_SIZE} from './drawFacade';

interface CanvasCameraViewProps extends CameraViewProps {
  disk: MemoryDisk;
}

/** Shows a generated facade, and another one after each photo. */
export function CanvasCameraView({ref, isActive, disk}: CanvasCameraViewProps): ReactElement {
  const canvasRef = useRef<HTMLCanvasElement>(null);
  const [seed, setSeed] = useState(Date.now);

  useEffect(() => {
    const context = canvasRef.current?.getContext('2d');
    if (context) {
      drawFacade(context, seed);
    }
  }, [seed]);

  useImperativeHandle(ref, () => ({
    async capturePhoto() {
      const canvas = isActive ? canvasRef.current : null;
      const blob =
        canvas && (await new Promise<Blob | null>(resolve => canvas.toBlob(resolve, 'image/jpeg')));
      if (!blob) {
        throw new Error(`capturePhoto produced no image; isActive is ${isActive}`);
      }
      setSeed(seed + 1);
      return writeTemporaryImage(disk, await readBlob(blob));
    },
  }));

  return <canvas ref={canvasRef} className="camera-view" {...FACADE_SIZE} />;
}
