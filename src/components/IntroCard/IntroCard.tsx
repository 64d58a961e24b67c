import { Card } from '../Card/Card';
import { IconMessage, type IconMessageProps } from '../IconMessage/IconMessage';

/** The first card of a screen that explains a step before the user takes it. */
export function IntroCard(props: IconMessageProps) {
  return (
    <Card>
      <IconMessage {...props} />
    </Card>
  );
}
