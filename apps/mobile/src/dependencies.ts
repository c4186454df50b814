import type { DiagnosticsRequest, FeedbackRequest, OsName } from '@pochikana/contract';
import type { ComponentType } from 'react';

import type { TipProductId } from './domain/tipProducts';

export type Unsubscribe = () => void;

export interface KeyValueStorage {
  getString(key: string): string | undefined;
  /** Throws when the write fails, for example on a full disk. */
  setString(key: string, value: string): void;
  getAllKeys(): string[];
  clearAll(): void;
}

export interface Haptics {
  playHaptic(type: 'success' | 'error'): void;
}

export interface NetworkMonitor {
  /** Calls `listener` once with the current state, possibly asynchronously, then on each change. */
  subscribe(listener: (isOnline: boolean) => void): Unsubscribe;
}

export interface KeyboardLanguageReader {
  /** Resolves to the active keyboard's language as the OS reports it ("ja-JP", "ja_JP"), or "". */
  getLanguageTag(): Promise<string>;
}

export type SpeechResult = 'spoken' | 'noJapaneseVoice' | 'failure';

export interface SpeechSynthesizer {
  /** Interrupts any current utterance. Resolves once speech is queued, and never rejects. */
  speakJapanese(text: string): Promise<SpeechResult>;
}

export interface TipTier {
  productId: TipProductId;
  displayPrice: string;
}

export interface StorePurchase {
  productId: string;
  transactionId: string;
}

export type PurchaseResult =
  | { status: 'success'; purchase: StorePurchase }
  | { status: 'pending' }
  | { status: 'cancel' }
  | { status: 'failure'; reason: string };

export interface TipStore {
  /** Rejects when the store is unreachable or offers no usable product. */
  loadTiers(): Promise<TipTier[]>;
  /** Never rejects. */
  buy(productId: TipProductId): Promise<PurchaseResult>;
  finishPurchase(transactionId: string): Promise<void>;
  getUnfinishedPurchases(): Promise<StorePurchase[]>;
  /** Reports every completed purchase, possibly more than once. */
  subscribeToPurchases(listener: (purchase: StorePurchase) => void): Unsubscribe;
}

export type ApiResult =
  | { status: 'delivered' }
  | { status: 'rejected'; reason: string }
  | { status: 'retry'; retryAfterMs?: number };

/** Neither method rejects: every failure is an `ApiResult`. */
export interface BackendApi {
  postFeedback(body: FeedbackRequest, signal: AbortSignal): Promise<ApiResult>;
  postDiagnostics(body: DiagnosticsRequest, signal: AbortSignal): Promise<ApiResult>;
}

export interface GradientViewProps {
  colors: readonly [string, string];
  /** Start and end points as fractions of the view's size. */
  start: { x: number; y: number };
  end: { x: number; y: number };
}

/** Everything the app needs from the device. Each entry point passes its own implementations. */
export interface AppDependencies {
  progressStorage: KeyValueStorage;
  settingsStorage: KeyValueStorage;
  haptics: Haptics;
  networkMonitor: NetworkMonitor;
  keyboardLanguageReader: KeyboardLanguageReader;
  speechSynthesizer: SpeechSynthesizer;
  tipStore: TipStore;
  backendApi: BackendApi;
  /** A childless background that fills its parent. */
  GradientView: ComponentType<GradientViewProps>;
  appVersion: string;
  osName: OsName;
  getRandomNumber: () => number;
  createUuid: () => string;
  hideSplash: () => void;
  /** Opens the closest page to the keyboard settings that the OS allows. */
  openKeyboardSettings: () => Promise<void>;
  /** Reports uncaught errors and unhandled promise rejections. */
  subscribeToUncaughtErrors: (listener: (error: unknown) => void) => Unsubscribe;
}
