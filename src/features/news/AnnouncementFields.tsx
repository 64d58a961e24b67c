import { type Control, Controller, useWatch } from 'react-hook-form';
import * as z from 'zod/mini';

import type { Announcement } from '@/api/services/announcements';
import { ChoiceField } from '@/components/Form/ChoiceField';
import { DateTimeField } from '@/components/Form/DateTimeFields';
import { FormCard } from '@/components/Form/FormScreen';
import { TextField } from '@/components/Form/TextField';
import { CardRow } from '@/components/ListRow/ListRow';
import { ToggleSwitch } from '@/components/ToggleSwitch/ToggleSwitch';
import { t } from '@/i18n';
import { DATE_TIME_FORMAT, parseWallTime, type WallTime } from '@/utils/compoundTime';
import { createTextSchema } from '@/utils/fieldSchemas';

const TYPES = ['news', 'event', 'alert'] as const;
const DEFAULT_EVENT_HOUR = 19;

export const announcementSchema = z.object({
  type: z.enum(TYPES),
  title: createTextSchema(1, 120),
  body: createTextSchema(1, 4000),
  // The server requires these two for an event, and drops them for any other type.
  eventAt: z.string(),
  place: z.string(),
  pinned: z.boolean(),
});

type AnnouncementValues = z.infer<typeof announcementSchema>;

export function getDefaultValues(now: WallTime, announcement?: Announcement): AnnouncementValues {
  const eventTime = announcement?.eventAt
    ? parseWallTime(announcement.eventAt)
    : now.startOf('day').add(1, 'day').hour(DEFAULT_EVENT_HOUR);
  return {
    type: announcement?.type ?? 'news',
    title: announcement?.title ?? '',
    body: announcement?.body ?? '',
    eventAt: eventTime.format(DATE_TIME_FORMAT),
    place: announcement?.place ?? '',
    pinned: announcement?.pinned ?? false,
  };
}

export function AnnouncementFields({
  control,
  canChooseType,
}: {
  control: Control<AnnouncementValues>;
  canChooseType?: boolean;
}) {
  const type = useWatch({ control, name: 'type' });

  return (
    <>
      <FormCard>
        {canChooseType && (
          <ChoiceField
            control={control}
            name="type"
            label={t('news.editor.type')}
            hint={t('news.editor.typeHint')}
            options={TYPES.map((value) => ({ value, label: t(`news.types.${value}`) }))}
          />
        )}
        <TextField control={control} name="title" icon="newspaper-outline" label={t('news.editor.title')} />
        <TextField control={control} name="body" kind="paragraph" label={t('news.editor.body')} />
        {type === 'event' && (
          <>
            <DateTimeField control={control} name="eventAt" label={t('news.eventAt')} />
            <TextField control={control} name="place" icon="location-outline" label={t('news.place')} />
          </>
        )}
      </FormCard>
      <Controller
        control={control}
        name="pinned"
        render={({ field }) => (
          <CardRow
            icon="pin"
            title={t('news.editor.pin')}
            trailing={<ToggleSwitch label={t('news.editor.pin')} isOn={field.value} onChange={field.onChange} />}
          />
        )}
      />
    </>
  );
}
