import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText/AppText';
import { Card } from '@/components/Card/Card';
import { Icon, type IconName } from '@/components/Icon/Icon';
import { IconTile } from '@/components/IconTile/IconTile';
import { Column, layoutStyles, Row } from '@/components/Layout/Layout';
import { Note } from '@/components/Note/Note';
import { Screen } from '@/components/Screen/Screen';
import { SectionTitle } from '@/components/SectionTitle/SectionTitle';
import { useEmergencyContactsQuery } from '@/hooks/queries/emergencyContacts';
import { useDialer } from '@/hooks/useDialer';
import { t } from '@/i18n';
import { brand, radius, sizes, type Tone } from '@/theme';
import { formatPhone } from '@/utils/text';

/** Egypt's national numbers ship in the app, so they need no server. */
const URGENT_NUMBERS = [
  { name: 'ambulance', number: '123', icon: 'medkit', tone: 'danger' },
  { name: 'police', number: '122', icon: 'shield', tone: 'primary' },
  { name: 'fire', number: '180', icon: 'flame', tone: 'warning' },
] as const;
const OTHER_NUMBERS = [
  { name: 'electricity', number: '121', icon: 'flash', tone: 'warning' },
  { name: 'water', number: '125', icon: 'water', tone: 'primary' },
  { name: 'gas', number: '129', icon: 'warning', tone: 'violet' },
  { name: 'touristPolice', number: '126', icon: 'earth', tone: 'success' },
] as const;

interface CallRowProps {
  label: string;
  number: string;
  icon: IconName;
  tone: Tone;
  isUrgent?: boolean;
}

function CallRow({ label, number, icon, tone, isUrgent }: CallRowProps) {
  const callNumber = useDialer();

  return (
    <Card
      accessibilityLabel={`${t('common.call', { name: label })}, ${formatPhone(number)}`}
      onPress={() => callNumber(number)}
    >
      <Row>
        <IconTile icon={icon} tone={tone} size={sizes.control} />
        <Column gap="xxs" isFlexible>
          <AppText variant="row">{label}</AppText>
          <AppText variant={isUrgent ? 'title' : 'body'} tone={isUrgent ? 'danger' : 'neutral'}>
            {formatPhone(number)}
          </AppText>
        </Column>
        <View style={[layoutStyles.centered, styles.callIcon, { backgroundColor: isUrgent ? brand.red : brand.green }]}>
          <Icon name="call" color={brand.white} />
        </View>
      </Row>
    </Card>
  );
}

export function EmergencyScreen() {
  const query = useEmergencyContactsQuery();
  const contacts = query.data ?? [];
  const isListMissing = !query.data && (query.isPaused || query.isError);

  return (
    <Screen title={t('emergency.title')} onRefresh={query.refetch}>
      {URGENT_NUMBERS.map(({ name, ...row }) => (
        <CallRow key={name} {...row} label={t(`emergency.national.${name}`)} isUrgent />
      ))}
      {(contacts.length > 0 || isListMissing) && <SectionTitle title={t('emergency.compound')} />}
      {isListMissing && <Note icon="cloud-offline" tone="warning" text={t('emergency.listMissing')} />}
      {contacts.map(({ id, label, number, isManagement }) => (
        <CallRow key={id} label={label} number={number} icon={isManagement ? 'business' : 'home'} tone="primary" />
      ))}
      <SectionTitle title={t('emergency.otherServices')} />
      {OTHER_NUMBERS.map(({ name, ...row }) => (
        <CallRow key={name} {...row} label={t(`emergency.national.${name}`)} />
      ))}
    </Screen>
  );
}

const styles = StyleSheet.create({
  callIcon: { width: sizes.touchTarget, height: sizes.touchTarget, borderRadius: radius.pill },
});
