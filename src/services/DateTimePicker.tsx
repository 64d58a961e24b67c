import NativePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import dayjs from 'dayjs';
import { type ComponentType, useEffect, useEffectEvent, useState } from 'react';
import { Platform } from 'react-native';

import { Button } from '@/components/Button/Button';
import { Sheet } from '@/components/Sheet/Sheet';
import { getLanguage, t } from '@/i18n';
import { useAppTheme } from '@/theme';
import { DATE_FORMAT, type WallTime } from '@/utils/compoundTime';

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

/** A WallTime is in UTC mode, so a picker in this zone shows the compound's clock in any phone zone. */
const WALL_TIME_ZONE = 'UTC';

/** Noon, because a clock change can skip midnight. */
function convertToPhoneNoon(day: WallTime): Date {
  return new Date(day.year(), day.month(), day.date(), 12);
}

/** Opens the dialog once. The library's component reopens it when a prop changes, which discards the selection. */
function AndroidPicker({ mode, value, minimum, maximum, onPick, onCancel }: DateTimePickerProps) {
  const openDialog = useEffectEvent(() => {
    if (mode === 'time') {
      DateTimePickerAndroid.open({
        mode,
        value: value.toDate(),
        timeZoneName: WALL_TIME_ZONE,
        is24Hour: true,
        onValueChange: (_, date) => onPick(dayjs.utc(date)),
        onDismiss: onCancel,
      });
    } else {
      // The calendar reads its limits in the phone's zone, whatever timeZoneName is.
      DateTimePickerAndroid.open({
        mode,
        value: convertToPhoneNoon(value),
        minimumDate: minimum && convertToPhoneNoon(minimum),
        maximumDate: maximum && convertToPhoneNoon(maximum),
        onValueChange: (_, date) => onPick(dayjs.utc(dayjs(date).format(DATE_FORMAT))),
        onDismiss: onCancel,
      });
    }
  });

  useEffect(() => {
    openDialog();
    return () => void DateTimePickerAndroid.dismiss(mode);
  }, [mode]);

  return null;
}

function IosPicker({ title, mode, value, minimum, maximum, onPick, onCancel }: DateTimePickerProps) {
  const { dark } = useAppTheme();
  const [selection, setSelection] = useState(value);

  return (
    <Sheet title={title} onClose={onCancel}>
      <NativePicker
        mode={mode}
        value={selection.toDate()}
        minimumDate={minimum?.toDate()}
        maximumDate={maximum?.toDate()}
        timeZoneName={WALL_TIME_ZONE}
        display={mode === 'date' ? 'inline' : 'spinner'}
        locale={getLanguage()}
        themeVariant={dark ? 'dark' : 'light'}
        onValueChange={(_, date) => setSelection(dayjs.utc(date))}
      />
      <Button label={t('common.done')} onPress={() => onPick(selection)} />
    </Sheet>
  );
}

export const DeviceDateTimePicker: DateTimePickerComponent = Platform.OS === 'android' ? AndroidPicker : IosPicker;
