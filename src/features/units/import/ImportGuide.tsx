import { AppText } from '@/components/AppText/AppText';
import { Card } from '@/components/Card/Card';
import { IconTile } from '@/components/IconTile/IconTile';
import { Column, layoutStyles } from '@/components/Layout/Layout';
import { ListRow, RowGroup } from '@/components/ListRow/ListRow';
import { Note } from '@/components/Note/Note';
import { SectionTitle } from '@/components/SectionTitle/SectionTitle';
import { StatusChip } from '@/components/StatusChip/StatusChip';
import { t } from '@/i18n';
import { sizes } from '@/theme';

const COLUMNS = [
  { name: 'building', icon: 'business', isRequired: true },
  { name: 'unitNumber', icon: 'home', isRequired: true },
  { name: 'ownerName', icon: 'person', isRequired: false },
  { name: 'phone', icon: 'call', isRequired: false },
] as const;

export function ImportIntro() {
  return (
    <Card contentStyle={layoutStyles.centered}>
      <IconTile icon="cloud-upload" tone="violet" size={sizes.dialogIcon} isRound />
      <Column gap="xs">
        <AppText variant="section" role="heading" isCentered>
          {t('administration.import.introTitle')}
        </AppText>
        <AppText tone="neutral" isCentered>
          {t('administration.import.introMessage')}
        </AppText>
      </Column>
    </Card>
  );
}

export function ColumnGuide() {
  return (
    <>
      <SectionTitle title={t('administration.import.columnsTitle')} />
      <RowGroup>
        {COLUMNS.map(({ name, icon, isRequired }) => {
          const tone = isRequired ? 'primary' : 'neutral';
          const label = t(isRequired ? 'administration.import.required' : 'administration.import.optional');
          return (
            <ListRow
              key={name}
              icon={icon}
              tone={tone}
              title={t(`administration.import.columns.${name}`)}
              trailing={<StatusChip tone={tone} label={label} />}
            />
          );
        })}
      </RowGroup>
      <Note text={t('administration.import.limits')} />
    </>
  );
}
