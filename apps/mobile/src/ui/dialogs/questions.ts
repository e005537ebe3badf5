import { create } from 'zustand';

export interface Question {
  title: string;
  message?: string;
  /** The verb on the button that agrees. */
  action: string;
  cancel?: string;
  danger?: boolean;
}

export interface ReasonQuestion extends Question {
  label?: string;
  /** Reasons that one tap fills in. */
  suggestions?: string[];
  /** Runs before the dialog closes. If it throws, the dialog shows why and keeps what was typed. */
  submit?: (reason: string) => Promise<unknown>;
}

export interface OpenQuestion extends ReasonQuestion {
  needsReason: boolean;
  settle(answer: string | undefined): void;
}

/** `hosts` lists where a question can show. The last is used, since iOS presents a modal only from the topmost. */
export const useQuestions = create<{ open?: OpenQuestion; hosts: string[] }>(() => ({ hosts: [] }));

function ask(question: ReasonQuestion, needsReason: boolean) {
  useQuestions.getState().open?.settle(undefined);
  return new Promise<string | undefined>((resolve) => {
    const settle = (answer: string | undefined) => {
      useQuestions.setState({ open: undefined });
      resolve(answer);
    };
    useQuestions.setState({ open: { ...question, needsReason, settle } });
  });
}

export const confirm = async (question: Question) => (await ask(question, false)) !== undefined;

/** The reason typed, or `undefined` if the user backed out. */
export const askReason = (question: ReasonQuestion) => ask(question, true);
