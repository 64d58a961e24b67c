import { sizes, type Tone } from '@/theme';

import { AppText } from '../AppText/AppText';
import { Icon, type IconName } from '../Icon/Icon';
import { layoutStyles, Row } from '../Layout/Layout';

/** A small centred remark below a card. */
export function Note({ icon, text, tone = 'neutral' }: { icon?: IconName; text: string; tone?: Tone }) {
  return (
    <Row gap="sm" style={layoutStyles.centered}>
      {icon && <Icon name={icon} tone={tone} size={sizes.smallIcon} />}
      <AppText variant="caption" tone={tone} isCentered={!icon} style={layoutStyles.shrinkable}>
        {text}
      </AppText>
    </Row>
  );
}
