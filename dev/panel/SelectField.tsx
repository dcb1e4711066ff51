import type {ReactElement} from 'react';
import {useSimulationSettings} from '../browser/simulationSettings';

interface SelectFieldProps {
  label: string;
  settingName: 'deviceModel' | 'language' | 'locationStatus';
  optionLabels: Record<string, string>;
  onChange?(): void;
}

export function SelectField({
  label,
  settingName,
  optionLabels,
  onChange,
}: SelectFieldProps): ReactElement {
  const selectedValue = useSimulationSettings(settings => settings[settingName]);

  function selectValue(value: string): void {
    useSimulationSettings.setState({[settingName]: value});
    onChange?.();
  }

  return (
    <label className="field">
      {label}
      <select value={selectedValue} onChange={({target}) => selectValue(target.value)}>
        {Object.entries(optionLabels).map(([value, optionLabel]) => (
          <option key={value} value={value}>
            {optionLabel}
          </option>
        ))}
      </select>
    </label>
  );
}
