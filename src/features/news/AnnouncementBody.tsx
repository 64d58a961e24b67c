import { Link } from 'expo-router';
import { Text } from 'react-native';

import { AppText } from '@/components/AppText/AppText';
import { useDialer } from '@/hooks/useDialer';
import { useAppTheme } from '@/theme';
import { convertDigits } from '@/utils/text';
import { splitAtLinks, type TextSegment } from '@/utils/textLinks';

function BodySegment({ kind, text }: TextSegment) {
  const dialNumber = useDialer();
  const linkStyle = { color: useAppTheme().palette.tones.primary.color, textDecorationLine: 'underline' } as const;

  if (kind === 'plain') return text;
  if (kind === 'web') {
    // Android opens only a scheme in lower case.
    const url = text.replace(/^https?/i, (scheme) => scheme.toLowerCase()).replace(/^www/i, 'https://www');
    return (
      <Link href={url} style={linkStyle}>
        {text}
      </Link>
    );
  }
  const phoneNumber = convertDigits(text);
  // Isolated in either app language, because the paragraph around it can be Arabic.
  return (
    <Text role="link" onPress={() => dialNumber(phoneNumber)} style={linkStyle}>
      {`\u2066${phoneNumber}\u2069`}
    </Text>
  );
}

/** Plain text whose web addresses and phone numbers can be tapped. */
export function AnnouncementBody({ text }: { text: string }) {
  return (
    <AppText variant="input" isUserText selectable>
      {splitAtLinks(text).map((segment, index) => (
        <BodySegment key={index} {...segment} />
      ))}
    </AppText>
  );
}
