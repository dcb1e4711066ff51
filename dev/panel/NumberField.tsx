import {type ChangeEvent, type ReactElement, useState} from 'react';
import {useSimulationSettings} from '../browser/simulationSettings';

interface NumberFieldProps {
  label: string;
  settingName: 'lat' | 'lon' | 'accuracyM';
  min: number;
  max: number;
}

export function NumberField({label, settingName, min, max}: NumberFieldProps): ReactElement {
  const value = useSimulationSettings(settings => settings[settingName]);
  const [typedText, setTypedText] = useState<string | null>(null);

  function handleChange({target}: ChangeEvent<HTMLInputElement>): void {
    setTypedText(target.value);
    if (target.validity.valid) {
      useSimulationSettings.setState({[settingName]: target.valueAsNumber});
    }
  }

  return (
    <label className="field">
      {label}
      <input
        type="number"
        step="any"
        required
        min={min}
        max={max}
        value={typedText ?? Number(value.toFixed(6))}
        onChange={handleChange}
        onBlur={() => setTypedText(null)}
      />
    </label>
  );
}
