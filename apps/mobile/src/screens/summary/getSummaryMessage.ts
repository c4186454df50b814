import type { MascotMessageProps } from '../../components/MascotMessage';
import { SCRIPT_NAMES } from '../../domain/format';
import { IDLE_TIMEOUT_MS, type SessionResult } from '../../domain/session';

const MINUTE_MS = 60_000;
const MIN_PRAISED_ACCURACY = 0.7;

export function getSummaryMessage({ session, endReason }: SessionResult): MascotMessageProps {
  const { script, mode, answered, correct, startedAt, endedAt } = session;
  if (endReason === 'idle') {
    return {
      title: 'Welcome back',
      description: `I wrapped up our ${mode} after ${IDLE_TIMEOUT_MS / MINUTE_MS} quiet minutes.`,
    };
  }
  if (answered === 0) {
    return { title: 'No answers this time', description: 'I’ll be here whenever you’re ready.' };
  }
  const minuteCount = Math.max(1, Math.round((endedAt - startedAt) / MINUTE_MS));
  return {
    title: correct / answered >= MIN_PRAISED_ACCURACY ? 'Nicely done' : 'Good practice',
    description: `${SCRIPT_NAMES[script]} ${mode} · ${minuteCount} min`,
    isSmiling: true,
  };
}
