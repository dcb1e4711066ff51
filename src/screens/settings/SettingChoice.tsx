import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {AppText} from '@/components/common/AppText';
import {SegmentedChoice} from '@/components/common/SegmentedChoice';
import {useOverlay} from '@/hooks/useOverlay';
import {usePlatform} from '@/hooks/usePlatform';
import {useSettingsStore} from '@/stores/settingsStore';
import {spacing} from '@/theme/tokens';
import type {Settings} from '@/types/settings';

interface SettingChoiceProps<Name extends keyof Settings> {
  name: Name;
  label: string;
  hint?: string;
  values: readonly Settings[Name][];
  formatValue: (value: Settings[Name]) => string;
}

export function SettingChoice<Name extends keyof Settings>({
  name,
  label,
  hint,
  values,
  formatValue,
}: SettingChoiceProps<Name>): ReactElement {
  const platform = usePlatform();
  const {showError} = useOverlay();
  const currentValue = useSettingsStore(state => state.settings[name]);
  const updateSettings = useSettingsStore(state => state.updateSettings);
  return (
    <View style={styles.setting}>
      <SegmentedChoice
        label={label}
        options={values.map(value => ({value, label: formatValue(value)}))}
        value={currentValue}
        onChange={value => updateSettings(platform, {[name]: value}).catch(showError)}
      />
      {hint !== undefined && (
        <AppText variant="label" color="textSecondary">
          {hint}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  setting: {gap: spacing.sm},
});
