/* What is being said in passing. It needs no React, so that a session or a store can speak. */
import { createStore } from "zustand/vanilla";
import type { IconName } from "../icon";

const SHORTEST_MS = 4000;
const READING_MS_PER_LETTER = 80;

export interface ToastAction {
  readonly label: string;
  /** If it throws, the toast stays and shows the error's message. */
  readonly run: () => unknown;
}

export interface ToastContent {
  readonly text: string;
  readonly icon?: IconName;
  /** With one, the toast has no time limit: a wrong tap in the sun may not be noticed at once. */
  readonly action?: ToastAction;
  /** Actions of one topic wait behind each other, as the Undos of several deletions do. */
  readonly topic?: string;
}

export interface ShownToast extends ToastContent {
  readonly id: number;
  /** When one with no action goes, by `performance.now()`, whichever screens have shown it. */
  readonly endMs: number;
}

/** Oldest first. On screen are the newest with an action, and the one without. */
export const toastStore = createStore<readonly ShownToast[]>(() => []);

let lastId = 0;

function keepToasts(keeps: (toast: ShownToast) => boolean, ...added: ShownToast[]): void {
  toastStore.setState((toasts) => [...toasts.filter(keeps), ...added], true);
}

export function showToast(content: ToastContent): void {
  const { text, action, topic } = content;
  const endMs = performance.now() + Math.max(SHORTEST_MS, text.length * READING_MS_PER_LETTER);
  keepToasts(
    (old) => (action ? !old.action || (topic !== undefined && old.topic === topic) : !!old.action),
    { ...content, id: ++lastId, endMs },
  );
}

export function removeToast({ id }: ShownToast): void {
  keepToasts((toast) => toast.id !== id);
}

/** Those of one topic, or all. */
export function dismissToasts(topic?: string): void {
  keepToasts((toast) => topic !== undefined && toast.topic !== topic);
}
