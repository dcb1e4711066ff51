import {type ReactElement, useState} from 'react';
import type {LocationState} from '@/platform/geolocation';
import {useSimulationSettings} from '../browser/simulationSettings';
import {NumberField} from './NumberField';
import type {SectionProps} from './SectionProps';
import {SelectField} from './SelectField';

const STATUS_LABELS: Record<LocationState['status'], string> = {
  available: 'Position fixed',
  searching: 'Searching',
  denied: 'Permission denied',
  unavailable: 'Switched off',
};

export function LocationSection({getDeviceWindow}: SectionProps): ReactElement {
  const [isMapMissing, setIsMapMissing] = useState(false);

  function moveToMapCenter(): void {
    const center = getDeviceWindow()?.previewControls?.getMapCenter();
    setIsMapMissing(!center);
    if (center) {
      useSimulationSettings.setState({...center, locationStatus: 'available'});
    }
  }

  return (
    <section>
      <h2>Location</h2>
      <SelectField label="GPS" settingName="locationStatus" optionLabels={STATUS_LABELS} />
      <NumberField label="Latitude" settingName="lat" min={-85} max={85} />
      <NumberField label="Longitude" settingName="lon" min={-180} max={180} />
      <NumberField label="Accuracy (m)" settingName="accuracyM" min={1} max={5000} />
      <button onClick={moveToMapCenter}>Move to the map’s centre</button>
      {isMapMissing && <p role="alert">Open a project’s map first.</p>}
    </section>
  );
}
