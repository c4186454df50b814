import Target from 'lucide-react-native/icons/target';
import Zap from 'lucide-react-native/icons/zap';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useShallow } from 'zustand/react/shallow';

import { Icon } from '../components/Icon';
import { ProgressRing } from '../components/ProgressRing';
import { Text } from '../components/Text';
import { formatAccuracy } from '../domain/format';
import { getDeckProgress } from '../domain/mastery';
import { useDependencies } from '../hooks/useDependencies';
import { useHasLargeText } from '../hooks/useHasLargeText';
import { getSelectedProgress } from '../store/progressStore';
import { getLatestSession } from '../store/sessionStore';
import { useProgressStore, useSessionStore } from '../store/storeHooks';
import { useColors } from '../theme/ThemeProvider';
import { shadows } from '../theme/tokens';

const ICON_SIZE = 22;

// Each value subscribes by itself, so that an answer renders only the figures that it changes.

function StatValue({ label, value, testID }: { label: string; value: string; testID: string }) {
  return (
    <Text variant="label" font="bold" isTabular aria-label={`${label} ${value}`} testID={testID}>
      {value}
    </Text>
  );
}

function StreakIcon() {
  const hasStreak = useSessionStore(state => Boolean(getLatestSession(state)?.currentStreak));
  return <Icon icon={Zap} size={ICON_SIZE} color={hasStreak ? 'accentText' : 'muted'} />;
}

function StreakValue() {
  const streak = useSessionStore(state => getLatestSession(state)?.currentStreak ?? 0);
  return <StatValue label="Streak" value={String(streak)} testID="stats-streak" />;
}

function AccuracyValue() {
  const accuracy = useSessionStore(state => {
    const session = getLatestSession(state);
    return formatAccuracy(session?.correct ?? 0, session?.answered ?? 0);
  });
  return <StatValue label="Accuracy" value={accuracy} testID="stats-accuracy" />;
}

function useDeckProgress() {
  return useProgressStore(useShallow(state => getDeckProgress(getSelectedProgress(state))));
}

function ProgressIcon() {
  const { learnedCount, deckSize } = useDeckProgress();
  return <ProgressRing ratio={learnedCount / deckSize} size={ICON_SIZE} />;
}

function ProgressValue() {
  const { learnedCount, deckSize } = useDeckProgress();
  return (
    <StatValue label="Progress" value={`${learnedCount}/${deckSize}`} testID="stats-progress" />
  );
}

const STATS: { label: string; icon: ReactNode; value: ReactNode }[] = [
  { label: 'Streak', icon: <StreakIcon />, value: <StreakValue /> },
  { label: 'Accuracy', icon: <Icon icon={Target} size={ICON_SIZE} />, value: <AccuracyValue /> },
  { label: 'Progress', icon: <ProgressIcon />, value: <ProgressValue /> },
];

export function StatsBar({ isCompact = false }: { isCompact?: boolean }) {
  const { GradientView } = useDependencies();
  const colors = useColors();
  const hasLabels = !useHasLargeText() && !isCompact;

  return (
    <View className="rounded-card bg-surface" style={shadows.floating}>
      <View className="flex-row flex-wrap justify-around gap-x-2 overflow-hidden rounded-card border border-divider py-[7px]">
        <GradientView
          colors={[colors.surface, colors.primaryTint]}
          start={{ x: 0.35, y: 0.5 }}
          end={{ x: 1, y: 0.5 }}
        />
        {STATS.map(({ label, icon, value }) => (
          <View key={label} className="flex-row items-center gap-2">
            {icon}
            <View>
              {value}
              {hasLabels && (
                <Text aria-hidden variant="footnote" color="muted">
                  {label}
                </Text>
              )}
            </View>
          </View>
        ))}
      </View>
    </View>
  );
}
