import NativePicker from '@react-native-community/datetimepicker';
import dayjs from 'dayjs';
import { type ComponentType, useState } from 'react';
import { Platform } from 'react-native';

import { Button } from '@/components/Button/Button';
import { Sheet } from '@/components/Sheet/Sheet';
import { getLanguage, t } from '@/i18n';
import { useAppTheme } from '@/theme';
import type { WallTime } from '@/utils/compoundTime';

export interface DateTimePickerProps {
  title: string;
  mode: 'date' | 'time';
  value: WallTime;
  minimum?: WallTime;
  maximum?: WallTime;
  onPick(value: WallTime): void;
  onCancel(): void;
}

/** Open while it is mounted. */
export type DateTimePickerComponent = ComponentType<DateTimePickerProps>;

export function DeviceDateTimePicker({ title, mode, value, minimum, maximum, onPick, onCancel }: DateTimePickerProps) {
  const { dark } = useAppTheme();
  const [selection, setSelection] = useState(value);
  // A WallTime is in UTC mode, so a UTC picker shows the compound's clock in any phone zone.
  const sharedProps = {
    mode,
    value: selection.toDate(),
    minimumDate: minimum?.toDate(),
    maximumDate: maximum?.toDate(),
    timeZoneName: 'UTC',
  };

  if (Platform.OS === 'android') {
    return (
      <NativePicker
        {...sharedProps}
        is24Hour
        onValueChange={(_, date) => onPick(dayjs.utc(date))}
        onDismiss={onCancel}
      />
    );
  }
  return (
    <Sheet title={title} onClose={onCancel}>
      <NativePicker
        {...sharedProps}
        display={mode === 'date' ? 'inline' : 'spinner'}
        locale={getLanguage()}
        themeVariant={dark ? 'dark' : 'light'}
        onValueChange={(_, date) => setSelection(dayjs.utc(date))}
      />
      <Button label={t('common.done')} onPress={() => onPick(selection)} />
    </Sheet>
  );
}
