import Lock from 'lucide-react-native/icons/lock';
import Sprout from 'lucide-react-native/icons/sprout';

import { Notice } from '../../components/Notice';
import { Table } from '../../components/Table';
import { MODES } from '../../domain/attempt';
import type { Character } from '../../domain/characters';
import { type CharacterStats, getStat } from '../../domain/characterStat';
import { formatAccuracy, formatSeconds, MODE_NAMES } from '../../domain/format';
import type { Mastery } from '../../domain/mastery';

interface CharacterStatsTableProps {
  character: Character;
  mastery: Mastery;
  stats: CharacterStats;
}

export function CharacterStatsTable({ character, mastery, stats }: CharacterStatsTableProps) {
  if (mastery === 'locked') {
    return (
      <Notice
        variant="neutral"
        icon={Lock}
        title="Not in your deck yet"
        description="Voiced characters unlock together. Home shows what’s left to do."
      />
    );
  }
  if (mastery === 'unseen') {
    return (
      <Notice
        variant="neutral"
        icon={Sprout}
        title="No answers yet"
        description="Your accuracy and best time will show here."
      />
    );
  }
  const rows = MODES.map(mode => {
    const { correct, attempts, bestMs } = getStat(stats, character.id, mode);
    return {
      title: MODE_NAMES[mode],
      values: [formatAccuracy(correct, attempts), String(attempts), formatSeconds(bestMs)],
    };
  });
  return <Table columnTitles={['Accuracy', 'Attempts', 'Best time']} rows={rows} />;
}
