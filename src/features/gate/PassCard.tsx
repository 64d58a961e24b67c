import type { Ref } from 'react';
import { StyleSheet, View } from 'react-native';
import { Divider, ThemeProvider } from 'react-native-paper';

import type { GatePass } from '@/api/services/passes';
import { AppText } from '@/components/AppText/AppText';
import { Card } from '@/components/Card/Card';
import { LabelledValue } from '@/components/LabelledValue/LabelledValue';
import { Column, layoutStyles, Row } from '@/components/Layout/Layout';
import { useAccount } from '@/hooks/useAccount';
import { t } from '@/i18n';
import { brand, createAppTheme, lightPalette, spacing } from '@/theme';
import { formatPassId, isolateLtr, isolateName } from '@/utils/text';

import { usePassStatus } from './PassStatusChip';
import { QrCode } from './QrCode';

const QR_SIZE = 240;

export interface PassDetails {
  from: string;
  until: string;
  admits?: string;
}

interface PassCardProps {
  ref: Ref<View>;
  pass: GatePass;
  details: PassDetails;
}

/** This card is the shared image, so it is light in every theme and holds all that the guard needs. */
export function PassCard({ ref, pass, details }: PassCardProps) {
  const { compoundName } = useAccount();
  const isDimmed = usePassStatus(pass) !== 'active' && !pass.isInside;
  const host = { unit: isolateLtr(pass.unitLabel), compound: isolateName(compoundName) };

  return (
    <ThemeProvider theme={createAppTheme(false)}>
      <Card isFlush>
        <View ref={ref} collapsable={false} style={styles.image}>
          <Row style={styles.header}>
            <Column gap="xxs" isFlexible>
              <AppText variant="section" color={brand.white}>
                {pass.holderName}
              </AppText>
              <AppText variant="caption" color={brand.paleBlue}>
                {t(`gate.hostedBy.${pass.relation ?? 'tenant'}`, host)}
              </AppText>
            </Column>
            <AppText variant="wordmark" color={brand.yellow} allowFontScaling={false}>
              {t('common.appName')}
            </AppText>
          </Row>
          <Column gap="xxs" style={[layoutStyles.centered, styles.code]}>
            <View style={isDimmed && styles.dimmed}>
              <QrCode payload={pass.payload} size={QR_SIZE} />
            </View>
            <AppText variant="caption" tone="neutral">
              {t('gate.passId')}
            </AppText>
            <AppText variant="code" selectable>
              {formatPassId(pass.id)}
            </AppText>
          </Column>
          <View style={styles.perforation} />
          <LabelledValue label={t('gate.from')} value={details.from} />
          <Divider style={styles.divider} />
          <LabelledValue label={t('gate.until')} value={details.until} />
          {details.admits ? (
            <>
              <Divider style={styles.divider} />
              <LabelledValue label={t('gate.admits')} value={details.admits} />
            </>
          ) : null}
        </View>
      </Card>
    </ThemeProvider>
  );
}

const styles = StyleSheet.create({
  image: { backgroundColor: lightPalette.card },
  header: { padding: spacing.lg, backgroundColor: brand.navy },
  code: { paddingTop: spacing.sm, paddingBottom: spacing.lg },
  dimmed: { opacity: 0.15 },
  // iOS dashes a border only when all four sides have one.
  perforation: { borderWidth: 1, borderStyle: 'dashed', borderColor: lightPalette.divider },
  divider: { height: 1, marginHorizontal: spacing.lg },
});
