import type { PropsWithChildren, ReactNode } from 'react';
import { View } from 'react-native';

import { useAppTheme } from '@/theme';

import { layoutStyles } from '../Layout/Layout';

import { BottomInsetScope } from './BottomInsetScope';
import { ScreenFooter } from './ScreenFooter';
import { TitleBar, type TitleBarProps } from './TitleBar';

/** A Screen whose child scrolls by itself, such as a QueryList. */
export function ListScreen({
  footer,
  children,
  ...titleBar
}: PropsWithChildren<TitleBarProps & { footer?: ReactNode }>) {
  const { palette } = useAppTheme();

  return (
    <View style={[layoutStyles.flexible, { backgroundColor: palette.page }]}>
      <TitleBar {...titleBar} />
      <View style={layoutStyles.flexible}>
        <BottomInsetScope isConsumed={Boolean(footer)}>{children}</BottomInsetScope>
      </View>
      {footer ? <ScreenFooter>{footer}</ScreenFooter> : null}
    </View>
  );
}
