import { type DiagnosticEvent, DIAGNOSTICS_MAX_BATCH_SIZE } from '@pochikana/contract';
import { createStore } from 'zustand';

import { createErrorEvent, createSessionEvents } from '../api/diagnosticEvents';
import type { ApiResult, AppDependencies } from '../dependencies';
import type { EndedSession } from '../domain/session';
import { getStoredDiagnosticEvents } from '../storage/settingsFormat';
import type { SettingsStore } from './settingsStore';

const BUFFER_CAPACITY = 500;

interface DiagnosticsState {
  /** Oldest first. Always empty after an opt-out. */
  events: DiagnosticEvent[];
  recordSession: (session: EndedSession) => void;
  recordError: (error: unknown) => void;
  sendBatch: (signal: AbortSignal) => Promise<ApiResult>;
}

export function createDiagnosticsStore(
  dependencies: AppDependencies,
  settingsStore: SettingsStore,
) {
  const storedEvents = getStoredDiagnosticEvents(dependencies.settingsStorage);
  const isEnabled = () => settingsStore.getState().settings.diagnostics;

  function saveEvents(events: DiagnosticEvent[]) {
    store.setState({ events });
    try {
      storedEvents.write(events);
    } catch {
      // Diagnostics fail silently: they are of no concern to the learner.
    }
  }

  function bufferEvents(newEvents: DiagnosticEvent[]) {
    if (isEnabled()) {
      saveEvents([...store.getState().events, ...newEvents].slice(-BUFFER_CAPACITY));
    }
  }

  function enforceOptOut() {
    if (!isEnabled() && store.getState().events.length > 0) {
      saveEvents([]);
    }
  }

  const store = createStore<DiagnosticsState>((_, get) => ({
    events: storedEvents.read().value ?? [],
    recordSession: session => bufferEvents(createSessionEvents(session, dependencies)),
    recordError: error => bufferEvents([createErrorEvent(error, dependencies, Date.now())]),
    async sendBatch(signal) {
      const batch = get().events.slice(0, DIAGNOSTICS_MAX_BATCH_SIZE);
      const result = await dependencies.backendApi.postDiagnostics({ events: batch }, signal);
      if (result.status !== 'retry') {
        saveEvents(get().events.filter(event => !batch.includes(event)));
      }
      return result;
    },
  }));

  // Also at launch, in case a process kill came between the opt-out and the buffer's write.
  enforceOptOut();
  settingsStore.subscribe(enforceOptOut);
  return store;
}
