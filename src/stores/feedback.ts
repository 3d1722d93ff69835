import { create } from 'zustand';

export interface Toast {
  kind: 'success' | 'failure';
  message: string;
  detail?: string;
  /** The record that it tells of, which a list can bring into view. */
  subjectId?: string;
  actions?: { label: string; onPress(): unknown }[];
  /** A next step on a line of its own, which can simply be ignored. */
  offer?: { label: string; onPress(): unknown };
}

export interface Question {
  title: string;
  message?: string;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
}

interface Point {
  x: number;
  y: number;
}

interface Feedback {
  toast: Toast | null;
  question: (Question & { answer(isConfirmed: boolean): void }) | null;
  /** The open sheets, topmost last. Only the topmost layer can show a toast or a question. */
  sheets: string[];
}

const PLAIN_TOAST_MS = 3500;
const LONG_TOAST_MS = 7000;

export const useFeedback = create<Feedback>(() => ({ toast: null, question: null, sheets: [] }));

let toastTimer: ReturnType<typeof setTimeout> | undefined;
let hasTappedSinceToast = false;
let lastTap: Point | null = null;

export function dismissToast(): void {
  clearTimeout(toastTimer);
  useFeedback.setState({ toast: null });
}

/** Shows a message above the screen's main actions. It leaves by itself. */
export function showToast(toast: Toast): void {
  clearTimeout(toastTimer);
  const needsTime = toast.actions || toast.offer || toast.kind === 'failure';
  toastTimer = setTimeout(dismissToast, needsTime ? LONG_TOAST_MS : PLAIN_TOAST_MS);
  hasTappedSinceToast = false;
  useFeedback.setState({ toast });
}

export function lastTapPoint(): Point | null {
  return lastTap;
}

/** A press by keyboard or screen reader has no point. */
export function noteTap(point: Point | null): void {
  lastTap = point;
  hasTappedSinceToast = true;
}

/** A toast follows its own action to the next screen, but not a user who has moved on. */
export function dismissToastLeftBehind(): void {
  if (hasTappedSinceToast) dismissToast();
}

/** Asks a yes-or-no question in a dialog. */
export function ask(question: Question): Promise<boolean> {
  useFeedback.getState().question?.answer(false);
  return new Promise((resolve) => {
    function answer(isConfirmed: boolean) {
      useFeedback.setState({ question: null });
      resolve(isConfirmed);
    }
    useFeedback.setState({ question: { ...question, answer } });
  });
}

/** Whether nothing lies over this sheet, or without an id, over the screen. */
export function useIsUncovered(sheetId?: string): boolean {
  return useFeedback(({ sheets, question }) => sheets.at(-1) === sheetId && !question);
}

/** Puts a sheet on top, until the returned function is called. */
export function registerSheet(id: string): () => void {
  useFeedback.setState(({ sheets }) => ({ sheets: [...sheets, id] }));
  return () =>
    useFeedback.setState(({ sheets }) => ({ sheets: sheets.filter((open) => open !== id) }));
}
