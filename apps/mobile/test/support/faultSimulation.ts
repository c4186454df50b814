import { createSeededRandom } from '../../dev/fakes/seededRandom';
import { MODES } from '../../src/domain/attempt';
import { SCRIPTS } from '../../src/domain/characters';
import { drawWeightedItem } from '../../src/domain/random';
import { startServices } from '../../src/services/startServices';
import { createStores } from '../../src/store/createStores';
import { startPractice } from '../../src/store/startPractice';
import { device, runInBackground } from './device';

const HOUR_MS = 3_600_000;
const KILL_RATE = 0.015;
const WRITE_FAILURE_RATE = 0.05;

/** A random learner on the real stores and services, over a storage that faults at random. */
export function createFaultSimulation(seed) {
  const getRandomNumber = createSeededRandom(seed);
  const drawItem = items => items[Math.floor(getRandomNumber() * items.length)];
  let answers = [];
  let committedCount = 0;
  let isKilled = false;
  let stores;

  const progressStorage = {
    ...device.progressStorage,
    setString(key, value) {
      isKilled ||= getRandomNumber() < KILL_RATE;
      if (isKilled) {
        return;
      }
      if (getRandomNumber() < WRITE_FAILURE_RATE) {
        throw new Error('No space left on device');
      }
      device.progressStorage.setString(key, value);
      // Until a first snapshot exists, a launch recovers whatever the attempt log holds.
      if (key === 'snapshot' || !device.progressStorage.getString('snapshot')) {
        committedCount = answers.length;
      }
    },
  };

  function answerPrompt() {
    const correct = getRandomNumber() < 0.9;
    const mode = stores.sessionStore.getState().session?.mode;
    if (mode === 'quiz') {
      const { question, selectOption } = stores.quizStore.getState();
      answers.push({ characterId: question.character.id, correct });
      selectOption(question.options.find(option => (option === question.character) === correct));
    } else if (mode === 'chat') {
      const { openPrompt, sendReply } = stores.chatStore.getState();
      answers.push({ characterId: openPrompt.character.id, correct });
      sendReply(correct ? openPrompt.character.kana : 'xx');
    } else {
      startPractice(stores, {
        mode: drawItem(MODES),
        script: drawItem(SCRIPTS),
        focusCharacterIds: null,
      });
    }
    jest.advanceTimersByTime(drawItem([1000, 1700, 2600]));
  }

  const finishSession = () => stores.sessionStore.getState().endSession('finished');

  function resetProgress() {
    finishSession();
    if (!isKilled && stores.progressStore.getState().resetProgress()) {
      answers = [];
      committedCount = 0;
    }
  }

  const steps = [
    { weight: 800, run: answerPrompt },
    { weight: 50, run: () => jest.advanceTimersByTime(8000) },
    { weight: 40, run: () => runInBackground(drawItem([5000, HOUR_MS])) },
    {
      weight: 20,
      run: () => jest.setSystemTime(Date.now() + drawItem([-48, -1, 1, 48]) * HOUR_MS),
    },
    { weight: 30, run: finishSession },
    { weight: 1, run: resetProgress },
  ];

  return {
    /** Launches, plays until a kill, and returns the answers up to the last successful commit. */
    async runProcess() {
      isKilled = false;
      const dependencies = { ...device, progressStorage };
      stores = createStores(dependencies);
      stores.promptTimer.setPaused('screenHidden', false);
      const stopServices = startServices(dependencies, stores);
      while (!isKilled) {
        await drawWeightedItem(steps, step => step.weight, getRandomNumber).run();
      }
      stopServices();
      jest.clearAllTimers();
      answers = answers.slice(0, committedCount);
      return answers;
    },
  };
}
