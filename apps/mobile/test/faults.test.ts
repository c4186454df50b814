import { SCRIPTS } from '../src/domain/characters';
import { replayAttempts } from '../src/domain/replayAttempts';
import { loadProgress } from '../src/storage/loadProgress';
import { device } from './support/device';
import { createFaultSimulation } from './support/faultSimulation';
import { readAttempts, readSessions } from './support/progress';

/** About 3,000 steps a seed. */
const KILL_COUNT = 80;

function readCommittedData() {
  const { snapshot, attemptLogLength, sessionLogLength } = loadProgress(device.progressStorage);
  return {
    snapshot,
    attempts: readAttempts().slice(0, attemptLogLength),
    sessions: readSessions().slice(0, sessionLogLength),
  };
}

describe.each([1, 2, 3])('after each process kill, with seed %i', seed => {
  async function expectAfterEachKill(assertData) {
    const simulation = createFaultSimulation(seed);
    for (let index = 0; index < KILL_COUNT; index += 1) {
      const committedAnswers = await simulation.runProcess();
      assertData({ ...readCommittedData(), committedAnswers });
    }
  }

  it('holds every answer up to the last successful write', async () => {
    await expectAfterEachKill(({ attempts, committedAnswers }) =>
      expect(attempts.map(({ characterId, correct }) => ({ characterId, correct }))).toEqual(
        committedAnswers,
      ),
    );
  });

  it('has a snapshot that agrees with the attempts', async () => {
    await expectAfterEachKill(({ attempts, snapshot }) => {
      const { scripts } = replayAttempts(attempts);
      for (const script of SCRIPTS) {
        // A summary's endedAt cannot be derived from attempts.
        expect(snapshot.scripts[script]).toEqual({
          ...scripts[script],
          sessionSummaries: expect.anything(),
        });
      }
    });
  });

  it('has sessions that agree with the attempts', async () => {
    await expectAfterEachKill(({ attempts, sessions, snapshot }) => {
      const allSessions = sessions.concat(snapshot.openSession ?? []);
      expect(allSessions.flatMap(({ id, answered }) => Array(answered).fill(id))).toEqual(
        attempts.map(({ sessionId }) => sessionId),
      );
      expect(snapshot.sessionCount).toBe(sessions.length);
    });
  });
});
