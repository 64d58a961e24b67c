import { type PropsWithChildren, type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';

import { spacing, useAppTheme } from '@/theme';

import { Column, layoutStyles } from '../Layout/Layout';

import { useContentBottomInset } from './BottomInsetScope';
import { ScreenFooter } from './ScreenFooter';
import { BandExtension, TitleBar, type TitleBarProps } from './TitleBar';
import { useRefreshControl } from './useRefreshControl';

export interface ScreenProps extends TitleBarProps {
  footer?: ReactNode;
  /** Turn off when the content does not start with a card. */
  hasOverlap?: boolean;
  onRefresh?(): Promise<unknown>;
}

/** A title bar, scrolling content with 12 between its children, and an optional fixed footer. */
export function Screen({
  footer,
  hasOverlap = true,
  onRefresh,
  children,
  ...titleBar
}: PropsWithChildren<ScreenProps>) {
  const { palette } = useAppTheme();
  const bottom = useContentBottomInset();
  const [footerHeight, setFooterHeight] = useState(0);
  const padding = { paddingTop: hasOverlap ? 0 : spacing.lg, paddingBottom: spacing.xl + (footer ? 0 : bottom) };

  return (
    <View style={[layoutStyles.flexible, { backgroundColor: palette.page }]}>
      <TitleBar {...titleBar} />
      <KeyboardAwareScrollView
        bottomOffset={footerHeight + spacing.xxl}
        keyboardShouldPersistTaps="handled"
        refreshControl={useRefreshControl(onRefresh, hasOverlap)}
        style={layoutStyles.flexible}
      >
        <Column style={[styles.content, padding]}>
          {hasOverlap && <BandExtension />}
          {children}
        </Column>
      </KeyboardAwareScrollView>
      {footer ? (
        <ScreenFooter onLayout={(event) => setFooterHeight(event.nativeEvent.layout.height)}>{footer}</ScreenFooter>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({ content: { paddingHorizontal: spacing.lg } });
