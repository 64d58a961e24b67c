import { StyleSheet, useWindowDimensions, View } from 'react-native';

import type { MaintenanceRequest, MaintenanceStatus } from '@/api/services/maintenance';
import { AppText } from '@/components/AppText/AppText';
import { Icon, type IconName } from '@/components/Icon/Icon';
import { layoutStyles, Row } from '@/components/Layout/Layout';
import { useCompoundNow } from '@/hooks/useClock';
import { t } from '@/i18n';
import { sizes, spacing, type Tone, useAppTheme } from '@/theme';
import { formatDayAndTime } from '@/utils/compoundTime';
import { formatMoney, isolateName, joinDetails } from '@/utils/text';

import { isAbandoned, isOpen, listUpcomingStatuses } from './statuses';

type StepState = 'done' | 'current' | 'stopped' | 'upcoming';

const MARKERS: Record<StepState, { name: IconName; tone: Tone }> = {
  done: { name: 'checkmark-circle', tone: 'success' },
  current: { name: 'radio-button-on', tone: 'primary' },
  stopped: { name: 'close-circle', tone: 'danger' },
  upcoming: { name: 'ellipse-outline', tone: 'neutral' },
};

/** Below this width, at the phone's text size, only some of the times would fit beside their labels. */
const INLINE_TIME_WIDTH = 350;

interface Step {
  state: StepState;
  label: string;
  time?: string;
  details?: string;
}

function getLatestState(status: MaintenanceStatus): StepState {
  if (isOpen(status)) return 'current';
  return isAbandoned(status) ? 'stopped' : 'done';
}

function StepRow({ step: { state, label, time, details }, isLast }: { step: Step; isLast: boolean }) {
  const { palette } = useAppTheme();
  const { width, fontScale } = useWindowDimensions();
  const isUpcoming = state === 'upcoming';
  const lineColor = state === 'done' ? palette.tones.success.color : palette.divider;

  return (
    <Row role="listitem" accessible style={styles.step}>
      <View style={styles.rail}>
        <Icon {...MARKERS[state]} size={sizes.icon * fontScale} />
        {!isLast && <View style={[styles.line, { backgroundColor: lineColor }]} />}
      </View>
      <View style={[styles.text, !isLast && styles.spaced]}>
        <View style={width / fontScale >= INLINE_TIME_WIDTH && styles.inlineHeading}>
          <AppText
            variant={isUpcoming ? 'body' : 'label'}
            tone={isUpcoming ? 'neutral' : undefined}
            aria-label={isUpcoming ? t('maintenance.detail.upcoming', { label }) : undefined}
            style={layoutStyles.shrinkable}
          >
            {label}
          </AppText>
          {time ? (
            <AppText variant="caption" tone="neutral">
              {time}
            </AppText>
          ) : null}
        </View>
        {details ? (
          <AppText variant="caption" tone="neutral">
            {details}
          </AppText>
        ) : null}
      </View>
    </Row>
  );
}

export function Timeline({ request }: { request: MaintenanceRequest }) {
  const now = useCompoundNow();
  const pastSteps = request.timeline.map(({ status, at, actorName, cost }, index): Step => ({
    state: index === request.timeline.length - 1 ? getLatestState(status) : 'done',
    label:
      status === 'assigned'
        ? t('maintenance.detail.assignedTo', { name: isolateName(request.assigneeName) })
        : t(`maintenance.statuses.${status}`),
    time: formatDayAndTime(at, now),
    details: joinDetails(
      status === 'quoted' && cost && formatMoney(cost),
      actorName && t('maintenance.detail.by', { name: isolateName(actorName) }),
    ),
  }));
  const upcomingSteps = listUpcomingStatuses(request.status).map((status): Step => ({
    state: 'upcoming',
    label: t(`maintenance.statuses.${status}`),
  }));
  const steps = [...pastSteps, ...upcomingSteps];

  return (
    <View role="list">
      {steps.map((step, index) => (
        <StepRow key={index} step={step} isLast={index === steps.length - 1} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  step: { alignItems: 'stretch' },
  rail: { alignItems: 'center' },
  line: { flex: 1, width: spacing.xxs, marginVertical: -spacing.xxs },
  text: { flex: 1, paddingTop: spacing.xxs },
  spaced: { paddingBottom: spacing.md },
  inlineHeading: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
  },
});
