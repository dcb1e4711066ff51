import {type ReactElement, useRef} from 'react';
import {useSimulationSettings} from '../browser/simulationSettings';
import {DataSection} from './DataSection';
import {DeviceFrame} from './DeviceFrame';
import {DEVICE_MODELS} from './deviceModels';
import {DeviceSection} from './DeviceSection';
import {LocationSection} from './LocationSection';

export function PreviewPage(): ReactElement {
  const iframeRef = useRef<HTMLIFrameElement>(null);
  const deviceModel = useSimulationSettings(settings => settings.deviceModel);
  const getDeviceWindow = (): Window | null => iframeRef.current?.contentWindow ?? null;

  return (
    <>
      <DeviceFrame iframeRef={iframeRef} model={DEVICE_MODELS[deviceModel]} />
      <aside className="panel" aria-label="Simulation">
        <header>
          <h1>Lintel preview</h1>
          <p>
            The app on a simulated device. Data stays in this browser; base maps are generated
            grids.
          </p>
        </header>
        <DataSection getDeviceWindow={getDeviceWindow} />
        <DeviceSection getDeviceWindow={getDeviceWindow} />
        <LocationSection getDeviceWindow={getDeviceWindow} />
        <a href="./device.html">Open without the frame</a>
      </aside>
    </>
  );
}
