import { IntroCard } from '@/components/IntroCard/IntroCard';
import { ListRow, RowGroup } from '@/components/ListRow/ListRow';
import { Note } from '@/components/Note/Note';
import { SectionTitle } from '@/components/SectionTitle/SectionTitle';
import { StatusChip } from '@/components/StatusChip/StatusChip';
import { t } from '@/i18n';

const COLUMNS = [
  { name: 'building', icon: 'business', isRequired: true },
  { name: 'unitNumber', icon: 'home', isRequired: true },
  { name: 'ownerName', icon: 'person', isRequired: false },
  { name: 'phone', icon: 'call', isRequired: false },
] as const;

export function ImportIntro() {
  return (
    <IntroCard
      icon="cloud-upload"
      tone="violet"
      title={t('administration.import.introTitle')}
      message={t('administration.import.introMessage')}
    />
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
              chip={<StatusChip tone={tone} label={label} />}
            />
          );
        })}
      </RowGroup>
      <Note text={t('administration.import.limits')} />
    </>
  );
}
