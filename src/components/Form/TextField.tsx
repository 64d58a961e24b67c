import { useState } from 'react';
import { type FieldValues, useController } from 'react-hook-form';
import { type TextInputProps, View } from 'react-native';
import { KeyboardController } from 'react-native-keyboard-controller';

import { t } from '@/i18n';

import { Icon, type IconName } from '../Icon/Icon';

import { BareInput } from './BareInput';
import { FieldFrame, type FieldProps, useFieldBoxStyle } from './FieldFrame';

const LTR_STYLE = { writingDirection: 'ltr' } as const;

/** The icon, keyboard and autofill hint of each kind of value. */
const KINDS = {
  text: {},
  paragraph: { multiline: true, returnKeyType: 'default', submitBehavior: 'newline', onSubmitEditing: undefined },
  ownName: { icon: 'person-outline', autoCapitalize: 'words', autoComplete: 'name', autoCorrect: false },
  name: { icon: 'person-outline', autoCapitalize: 'words', autoComplete: 'off', autoCorrect: false },
  email: {
    icon: 'mail-outline',
    inputMode: 'email',
    autoCapitalize: 'none',
    autoComplete: 'email',
    autoCorrect: false,
    style: LTR_STYLE,
  },
  phone: { icon: 'call-outline', inputMode: 'tel', autoComplete: 'tel', style: LTR_STYLE },
  label: { autoCapitalize: 'characters', autoComplete: 'off', autoCorrect: false },
  digits: { icon: 'keypad-outline', inputMode: 'numeric', autoComplete: 'off', style: LTR_STYLE },
  amount: { icon: 'cash-outline', inputMode: 'decimal', autoComplete: 'off', style: LTR_STYLE },
} satisfies Record<string, TextInputProps & { icon?: IconName }>;

interface TextFieldProps<Values extends FieldValues>
  extends FieldProps<Values, string>, Pick<TextInputProps, 'autoFocus' | 'placeholder'> {
  kind?: keyof typeof KINDS;
  icon?: IconName;
  /** Makes the return key submit. By default it moves to the next field. */
  onSubmit?(): void;
}

export function TextField<Values extends FieldValues>({
  control,
  name,
  label,
  hint,
  kind = 'text',
  icon,
  onSubmit,
  ...inputProps
}: TextFieldProps<Values>) {
  const {
    field: { ref, value, onChange, onBlur },
    fieldState: { error },
  } = useController({ control, name });
  const [isFocused, setIsFocused] = useState(false);
  const { icon: kindIcon, ...kindProps }: TextInputProps & { icon?: IconName } = KINDS[kind];
  const leadingIcon = icon ?? kindIcon;

  return (
    <FieldFrame label={label} hint={hint} error={error?.message}>
      <View style={useFieldBoxStyle({ isFocused, hasError: error !== undefined })}>
        {leadingIcon && <Icon name={leadingIcon} />}
        <BareInput
          ref={ref}
          aria-label={label}
          accessibilityHint={error?.message ?? hint}
          value={value}
          onChangeText={onChange}
          onFocus={() => setIsFocused(true)}
          onBlur={() => {
            setIsFocused(false);
            onBlur();
          }}
          returnKeyType={onSubmit ? 'done' : 'next'}
          submitBehavior={onSubmit ? 'blurAndSubmit' : 'submit'}
          inputAccessoryViewButtonLabel={t(onSubmit ? 'common.done' : 'common.next')}
          onSubmitEditing={() => (onSubmit ? onSubmit() : KeyboardController.setFocusTo('next'))}
          {...kindProps}
          {...inputProps}
        />
      </View>
    </FieldFrame>
  );
}
