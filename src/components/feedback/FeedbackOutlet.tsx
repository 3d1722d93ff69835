import { useLayoutEffect } from 'react';

import { dismissToastLeftBehind, useFeedback } from '@/stores/feedback';

import { QuestionDialog } from './QuestionDialog';
import { ToastCard } from './ToastCard';

interface FeedbackOutletProps {
  /** The sheet that this outlet is in. A screen's has none. */
  sheetId?: string;
}

/** Shows the toast and the open question, if this is the topmost layer. */
export function FeedbackOutlet({ sheetId }: FeedbackOutletProps) {
  useLayoutEffect(() => dismissToastLeftBehind(), []);
  const isTopmost = useFeedback(({ sheets }) => sheets.at(-1) === sheetId);
  if (!isTopmost) return null;
  return (
    <>
      <ToastCard />
      <QuestionDialog />
    </>
  );
}
