import { Switch } from 'react-native-paper';

import { brand } from '@/theme';

interface ToggleSwitchProps {
  label: string;
  isOn: boolean;
  onChange(isOn: boolean): void;
}

export function ToggleSwitch({ label, isOn, onChange }: ToggleSwitchProps) {
  return <Switch aria-label={label} color={brand.blue} value={isOn} onValueChange={onChange} />;
}
