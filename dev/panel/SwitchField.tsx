import type {ReactElement} from 'react';
import {useSimulationSettings} from '../browser/simulationSettings';

interface SwitchFieldProps {
  label: string;
  settingName: 'isOnline' | 'isStorageFull' | 'isCameraAllowed';
}

export function SwitchField({label, settingName}: SwitchFieldProps): ReactElement {
  const isChecked = useSimulationSettings(settings => settings[settingName]);
  return (
    <label className="field">
      {label}
      <input
        type="checkbox"
        role="switch"
        checked={isChecked}
        onChange={({target}) => useSimulationSettings.setState({[settingName]: target.checked})}
      />
    </label>
  );
}
