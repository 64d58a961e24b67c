import { Children, type PropsWithChildren } from 'react';
import { StyleSheet } from 'react-native';

import { useHasLargeText } from '@/hooks/useHasLargeText';

import { Column } from './Layout';

/** Fields or buttons side by side at equal widths, or one above another when the text is large. */
export function EqualColumns({ children }: PropsWithChildren) {
  const isInline = !useHasLargeText();

  return (
    <Column style={isInline && styles.inline}>
      {Children.map(children, (child) => child && <Column isFlexible={isInline}>{child}</Column>)}
    </Column>
  );
}

const styles = StyleSheet.create({ inline: { flexDirection: 'row' } });
