import { router, useLocalSearchParams } from 'expo-router';
import { useEffect, useRef, useState } from 'react';
import { useWatch } from 'react-hook-form';
import * as z from 'zod/mini';

import type { GatePass } from '@/api/services/passes';
import { FilterChips } from '@/components/FilterChips/FilterChips';
import { ChoiceField } from '@/components/Form/ChoiceField';
import { DateTimeField } from '@/components/Form/DateTimeFields';
import { FieldFrame } from '@/components/Form/FieldFrame';
import { FormCard, FormScreen } from '@/components/Form/FormScreen';
import { StepperField } from '@/components/Form/StepperField';
import { TextField } from '@/components/Form/TextField';
import { UnitField } from '@/components/Form/UnitField';
import { RecordLoader } from '@/components/Screen/RecordLoader';
import { UnitRequired } from '@/components/UnitRequired/UnitRequired';
import { useCreatePermitMutation, usePassQuery } from '@/hooks/queries/passes';
import { useCompoundNow } from '@/hooks/useClock';
import { type SubmitForm, useSubmitForm } from '@/hooks/useSubmitForm';
import { t } from '@/i18n';
import { selectUnit } from '@/redux/slices/session';
import { useAppDispatch } from '@/redux/store';
import { fullNameSchema } from '@/utils/fieldSchemas';

import { formatAbsolutePermitEnd, isMidnight } from '../passTimes';

import {
  findPreset,
  getMovedEnd,
  getPresetWindow,
  MAX_LEAD_DAYS,
  WINDOW_PRESETS,
  type WindowPreset,
} from './permitWindows';

const RELATIONS = ['guest', 'relative'] as const;
const MAX_PARTY_SIZE = 10;

const permitSchema = z.object({
  unitId: z.string(),
  holderName: fullNameSchema,
  relation: z.enum(RELATIONS),
  partySize: z.number(),
  validFrom: z.string(),
  validTo: z.string(),
  multiEntry: z.boolean(),
});

function WindowFields({ form }: { form: SubmitForm<z.infer<typeof permitSchema>> }) {
  const now = useCompoundNow();
  // A preset starts at the time it was applied, and stays selected while the clock advances.
  const [presetTime, setPresetTime] = useState(now);
  const [validFrom, validTo] = useWatch({ control: form.control, name: ['validFrom', 'validTo'] });
  const today = now.startOf('day');
  const endHint = isMidnight(validTo) ? 'gate.permits.midnightHint' : 'gate.permits.windowHint';
  const previousStart = useRef(validFrom);
  // The last end that the form set. Any other end was chosen by the owner.
  const suggestedEnd = useRef(validTo);

  useEffect(() => {
    if (validFrom === previousStart.current) return;
    const movedEnd = getMovedEnd({ validFrom: previousStart.current, validTo }, validFrom);
    previousStart.current = validFrom;
    if (validTo !== suggestedEnd.current && validTo > validFrom) return;
    suggestedEnd.current = movedEnd;
    form.setValue('validTo', movedEnd, { shouldValidate: true });
  }, [form, validFrom, validTo]);

  function applyPreset(preset: WindowPreset | undefined) {
    if (!preset) return;
    const window = getPresetWindow(preset, now);
    setPresetTime(now);
    // A preset has its own end, which must not move.
    previousStart.current = window.validFrom;
    suggestedEnd.current = window.validTo;
    form.setValue('validFrom', window.validFrom, { shouldValidate: true });
    form.setValue('validTo', window.validTo, { shouldValidate: true });
  }

  return (
    <>
      <FieldFrame label={t('gate.permits.when')}>
        <FilterChips<WindowPreset | undefined>
          isWrapping
          accessibilityLabel={t('gate.permits.when')}
          options={WINDOW_PRESETS.map((value) => ({ value, label: t(`gate.permits.presets.${value}`) }))}
          value={findPreset({ validFrom, validTo }, presetTime)}
          onChange={applyPreset}
        />
      </FieldFrame>
      <DateTimeField
        control={form.control}
        name="validFrom"
        label={t('gate.from')}
        minimum={today}
        maximum={today.add(MAX_LEAD_DAYS, 'day').endOf('day')}
      />
      <DateTimeField
        control={form.control}
        name="validTo"
        label={t('gate.until')}
        hint={t(endHint, { end: formatAbsolutePermitEnd(validTo) })}
        minimum={today}
      />
    </>
  );
}

function PermitForm({ unitId, earlierPermit }: { unitId: string; earlierPermit?: GatePass }) {
  const now = useCompoundNow();
  const dispatch = useAppDispatch();
  const createPermit = useCreatePermitMutation();
  const form = useSubmitForm({
    schema: permitSchema,
    defaultValues: {
      unitId,
      holderName: earlierPermit?.holderName ?? '',
      relation: earlierPermit?.relation ?? 'guest',
      partySize: earlierPermit?.partySize ?? 1,
      multiEntry: earlierPermit?.multiEntry ?? false,
      ...getPresetWindow('today', now),
    },
    async onSubmit(submission) {
      const permit = await createPermit.mutateAsync(submission);
      // The Gate tab lists the permits of the selected unit.
      dispatch(selectUnit(permit.unitId));
      router.replace(`/permits/${permit.id}`);
    },
  });

  return (
    <FormScreen title={t('gate.permits.newTitle')} form={form} submitLabel={t('gate.permits.create')}>
      <FormCard>
        <TextField
          control={form.control}
          name="holderName"
          kind="name"
          label={t('gate.permits.visitorName')}
          autoFocus={!earlierPermit}
        />
        <UnitField control={form.control} name="unitId" />
        <ChoiceField
          control={form.control}
          name="relation"
          label={t('gate.permits.relation')}
          options={RELATIONS.map((value) => ({ value, label: t(`gate.relations.${value}`) }))}
        />
        <StepperField
          control={form.control}
          name="partySize"
          label={t('gate.permits.partySize')}
          hint={t('gate.permits.partySizeHint')}
          min={1}
          max={MAX_PARTY_SIZE}
        />
      </FormCard>
      <FormCard>
        <WindowFields form={form} />
        <ChoiceField
          control={form.control}
          name="multiEntry"
          label={t('gate.permits.entries')}
          options={[
            { value: false, label: t('gate.permits.singleEntry') },
            { value: true, label: t('gate.permits.multipleEntry') },
          ]}
        />
      </FormCard>
    </FormScreen>
  );
}

export function NewPermitScreen() {
  return <UnitRequired title={t('gate.permits.newTitle')}>{(unit) => <PermitForm unitId={unit.id} />}</UnitRequired>;
}

export function RepeatPermitScreen() {
  const { id } = useLocalSearchParams<{ id: string }>();

  return (
    <RecordLoader title={t('gate.permits.newTitle')} query={usePassQuery(id)}>
      {(permit) => <PermitForm unitId={permit.unitId} earlierPermit={permit} />}
    </RecordLoader>
  );
}
