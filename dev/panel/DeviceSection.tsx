import type {ReactElement} from 'react';
import {DEVICE_MODELS} from './deviceModels';
import type {SectionProps} from './SectionProps';
import {SelectField} from './SelectField';
import {SwitchField} from './SwitchField';

const LANGUAGE_LABELS = {en: 'English', es: 'Español'};
const MODEL_LABELS = Object.fromEntries(
  Object.entries(DEVICE_MODELS).map(([key, {name, width, height}]) => [
    key,
    `${name}, ${width} × ${height}`,
  ]),
);

export function DeviceSection({getDeviceWindow}: SectionProps): ReactElement {
  const restartApp = (): void => getDeviceWindow()?.location.reload();

  return (
    <section>
      <h2>Device</h2>
      <SelectField label="Model" settingName="deviceModel" optionLabels={MODEL_LABELS} />
      <SelectField
        label="OS language"
        settingName="language"
        optionLabels={LANGUAGE_LABELS}
        onChange={restartApp}
      />
      <SwitchField label="Online" settingName="isOnline" />
      <SwitchField label="Camera permission" settingName="isCameraAllowed" />
      <SwitchField label="Storage full" settingName="isStorageFull" />
      <div className="button-row">
        <button onClick={() => getDeviceWindow()?.previewControls?.pressBack()}>
          Android back <kbd>Esc</kbd>
        </button>
        <button onClick={restartApp}>Restart app</button>
      </div>
    </section>
  );
}
