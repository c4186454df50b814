import ChartLine from 'lucide-react-native/icons/chart-line';
import { useState } from 'react';
import { View } from 'react-native';

import { Heading } from '../../components/Heading';
import { Icon } from '../../components/Icon';
import { SegmentedControl } from '../../components/SegmentedControl';
import { Text } from '../../components/Text';
import { type Mode, MODES } from '../../domain/attempt';
import { formatSeconds, MODE_NAMES } from '../../domain/format';
import type { ScriptProgress } from '../../domain/progress';
import { getMedianResponseTimes, getRecentSessions } from '../../domain/sessionHistory';
import { ResponseTimeChart } from './ResponseTimeChart';

const MODE_SEGMENTS = MODES.map(mode => ({ value: mode, label: MODE_NAMES[mode] }));

function ChartPlaceholder({ message }: { message: string }) {
  return (
    <View className="items-center gap-2 rounded-card bg-surfaceMuted px-6 py-6">
      <Icon icon={ChartLine} />
      <Text variant="detail" color="muted" className="text-center">
        {message}
      </Text>
    </View>
  );
}

export function ResponseTimeSection({ progress }: { progress: ScriptProgress }) {
  const [selectedMode, setSelectedMode] = useState<Mode | null>(null);
  const mode = selectedMode ?? getRecentSessions(progress)[0]?.mode ?? 'quiz';
  const responseTimes = getMedianResponseTimes(progress, mode);
  const hasTrend = responseTimes.length > 1;

  return (
    <View className="gap-4">
      <View className="flex-row flex-wrap items-center justify-between gap-y-2">
        <View className="shrink">
          <Heading>Typical answer time</Heading>
          <View className="flex-row items-baseline gap-2">
            <Text variant="display">{formatSeconds(responseTimes.at(-1) ?? null)}</Text>
            {hasTrend && (
              <Text variant="caption" color="muted">
                {`from ${formatSeconds(responseTimes[0] ?? null)}`}
              </Text>
            )}
          </View>
        </View>
        <View className="min-w-[120px]">
          <SegmentedControl
            aria-label="Mode"
            segments={MODE_SEGMENTS}
            selectedValue={mode}
            onSelect={setSelectedMode}
          />
        </View>
      </View>
      {hasTrend ? (
        <ResponseTimeChart responseTimes={responseTimes} />
      ) : (
        <ChartPlaceholder
          message={
            responseTimes.length === 0
              ? `Finish a ${mode} to see how fast you answer.`
              : `That’s your starting point. One more ${mode} draws the trend.`
          }
        />
      )}
    </View>
  );
}
