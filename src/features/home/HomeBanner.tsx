import { router } from 'expo-router';
import { StyleSheet } from 'react-native';
import { TouchableRipple } from 'react-native-paper';

import { AppText } from '@/components/AppText/AppText';
import { BannerHeader } from '@/components/BannerHeader/BannerHeader';
import { InitialsAvatar } from '@/components/InitialsAvatar/InitialsAvatar';
import { Row } from '@/components/Layout/Layout';
import { UnitPill } from '@/components/UnitPill/UnitPill';
import { InboxButton } from '@/features/notifications';
import { useAccount } from '@/hooks/useAccount';
import { useCompoundNow } from '@/hooks/useClock';
import { t } from '@/i18n';
import { brand, COMPACT_FONT_SCALE_LIMIT, radius } from '@/theme';
import { getFirstName, isolateName } from '@/utils/text';

const BANNER_HEIGHT = 220;

function getDayPart(hour: number): 'morning' | 'afternoon' | 'evening' {
  if (hour < 4 || hour >= 17) return 'evening';
  return hour < 12 ? 'morning' : 'afternoon';
}

export function HomeBanner() {
  const { fullName } = useAccount();
  const dayPart = getDayPart(useCompoundNow().hour());

  return (
    <BannerHeader minHeight={BANNER_HEIGHT}>
      <Row>
        <TouchableRipple
          borderless
          role="button"
          aria-label={t('account.profile.title')}
          onPress={() => router.push('/profile')}
          style={styles.avatar}
        >
          <InitialsAvatar name={fullName} isOnBand />
        </TouchableRipple>
        <Row isFlexible>
          <UnitPill />
        </Row>
        <InboxButton />
      </Row>
      <AppText
        variant="title"
        role="heading"
        color={brand.white}
        maxFontSizeMultiplier={COMPACT_FONT_SCALE_LIMIT}
        style={styles.greeting}
      >
        {t(`home.greeting.${dayPart}`, { name: isolateName(getFirstName(fullName)) })}
      </AppText>
    </BannerHeader>
  );
}

const styles = StyleSheet.create({
  avatar: { borderRadius: radius.pill },
  // White text must stay clear of the sun.
  greeting: { maxWidth: '68%' },
});
