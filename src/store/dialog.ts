import { create } from "zustand";

export interface Question {
  title: string;
  message?: string;
  /** Without it the dialog only informs. */
  confirmLabel?: string;
  cancelLabel?: string;
  destructive?: boolean;
  /** A slip is likelier than not, so cancelling is the main button. */
  doubtful?: boolean;
}

export const useDialog = create<{ open: (Question & { answer: (yes: boolean) => void }) | null }>(
  () => ({ open: null }),
);

export function ask(question: Question): Promise<boolean> {
  useDialog.getState().open?.answer(false);
  return new Promise((resolve) => {
    const answer = (yes: boolean): void => {
      useDialog.setState({ open: null });
      resolve(yes);
    };
    useDialog.setState({ open: { ...question, answer } });
  });
}
