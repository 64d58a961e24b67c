import { useEffect, useState } from 'react';
import { StyleSheet } from 'react-native';

import { useHasLargeText } from '@/hooks/useHasLargeText';
import { t } from '@/i18n';
import { radius, sizes, spacing, useAppTheme } from '@/theme';

import { BareInput } from '../Form/BareInput';
import { Icon } from '../Icon/Icon';
import { Row } from '../Layout/Layout';
import { RoundButton } from '../RoundButton/RoundButton';

const DEBOUNCE_MS = 300;
const MAX_LENGTH = 100;

interface SearchFieldProps {
  placeholder: string;
  /** Called when typing pauses. Pass a stable function, such as a state setter. */
  onSearch(text: string): void;
}

export function SearchField({ placeholder, onSearch }: SearchFieldProps) {
  const { palette } = useAppTheme();
  const hasLargeText = useHasLargeText();
  const [text, setText] = useState('');

  useEffect(() => {
    const timer = setTimeout(() => onSearch(text.trim()), DEBOUNCE_MS);
    return () => clearTimeout(timer);
  }, [text, onSearch]);

  return (
    <Row gap="sm" style={[styles.field, { backgroundColor: palette.card, borderColor: palette.divider }]}>
      <Icon name="search" />
      <BareInput
        role="searchbox"
        aria-label={placeholder}
        placeholder={hasLargeText ? t('common.search') : placeholder}
        value={text}
        onChangeText={setText}
        maxLength={MAX_LENGTH}
        autoCorrect={false}
        returnKeyType="search"
      />
      {text ? (
        <RoundButton icon="close" variant="plain" label={t('common.clearSearch')} onPress={() => setText('')} />
      ) : null}
    </Row>
  );
}

const styles = StyleSheet.create({
  field: {
    minHeight: sizes.control,
    paddingStart: spacing.lg,
    paddingEnd: spacing.xs,
    borderRadius: radius.pill,
    borderWidth: 1,
  },
});
