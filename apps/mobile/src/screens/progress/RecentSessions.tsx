import { Section } from '../../components/Section';
import { Table } from '../../components/Table';
import { formatAccuracy, formatSeconds, MODE_NAMES } from '../../domain/format';
import type { ScriptProgress } from '../../domain/progress';
import { getRecentSessions } from '../../domain/sessionHistory';

/** Shows no dates, so that a missed day appears nowhere. */
export function RecentSessions({ progress }: { progress: ScriptProgress }) {
  const rows = getRecentSessions(progress).map(({ mode, answered, correct, medianResponseMs }) => ({
    title: MODE_NAMES[mode],
    values: [String(answered), formatAccuracy(correct, answered), formatSeconds(medianResponseMs)],
  }));
  if (rows.length === 0) {
    return null;
  }
  return (
    <Section title="Recent sessions">
      <Table columnTitles={['Answers', 'Accuracy', 'Speed']} rows={rows} />
    </Section>
  );
}
