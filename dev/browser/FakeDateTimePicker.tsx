import { Button } from '@/components/Button/Button';
import { Sheet } from '@/components/Sheet/Sheet';
import { t } from '@/i18n';
import type { DateTimePickerProps } from '@/services/DateTimePicker';
import { DATE_FORMAT, parseWallTime } from '@/utils/compoundTime';
import { useState } from 'react';

export function FakeDateTimePicker({ title, mode, value, minimum, maximum, onPick, onCancel }: DateTimePickerProps) {
  const isDate = mode === 'date';
  const [text, setText] = useState(value.format(isDate ? DATE_FORMAT : 'HH:mm'));
  const selection = parseWallTime(isDate ? text : `${value.format(DATE_FORMAT)}T${text}`);

  return (
    <Sheet title={title} onClose={onCancel}>
      <input
        type={mode}
        aria-label={title}
        value={text}
        min={minimum?.format(DATE_FORMAT)}
        max={maximum?.format(DATE_FORMAT)}
        onChange={(event) => setText(event.target.value)}
        style={{ padding: 12, fontSize: 18 }}
      />
      <Button label={t('common.done')} isDisabled={text === ''} onPress={() => onPick(selection)} />
    </Sheet>
  );
}
