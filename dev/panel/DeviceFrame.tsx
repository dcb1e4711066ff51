import {type ReactElement, type Ref, useCallback, useState} from 'react';
import type {DeviceModel} from './deviceModels';

const BEZEL_WIDTH = 10;

interface DeviceFrameProps {
  iframeRef: Ref<HTMLIFrameElement>;
  model: DeviceModel;
}

/** An iframe gives the app a window of the device's size. It is scaled down to fit the page. */
export function DeviceFrame({iframeRef, model}: DeviceFrameProps): ReactElement {
  const [availableSize, setAvailableSize] = useState({width: innerWidth, height: innerHeight});
  const scale = Math.min(
    1,
    availableSize.width / (model.width + 2 * BEZEL_WIDTH),
    availableSize.height / (model.height + 2 * BEZEL_WIDTH),
  );

  const observeSize = useCallback((element: HTMLElement) => {
    const observer = new ResizeObserver(([entry]) => entry && setAvailableSize(entry.contentRect));
    observer.observe(element);
    return () => observer.disconnect();
  }, []);

  return (
    <main ref={observeSize} className="device-area">
      <iframe
        // The app reads `isTablet` when it starts, so a change needs a new page.
        key={String(model.isTablet)}
        ref={iframeRef}
        className="device-frame"
        title="Lintel"
        src="./device.html"
        style={{
          width: model.width,
          height: model.height,
          borderWidth: BEZEL_WIDTH,
          transform: `translate(-50%, -50%) scale(${scale})`,
        }}
      />
    </main>
  );
}
