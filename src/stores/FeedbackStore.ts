import { action, makeObservable, observableRef } from 'mobx';
import { getUserMessage } from '../domain/errors';
import type { Haptics } from '../services/Haptics';

export type UndoAction = () => Promise<void>;

export interface FeedbackMessage {
  text: string;
  isError: boolean;
  undoAction?: UndoAction;
}

/** The brief message and haptic feedback that follow an action. */
export class FeedbackStore {
  message: FeedbackMessage | undefined = undefined;

  constructor(private readonly haptics: Haptics) {
    makeObservable(this, {
      message: observableRef,
      showConfirmation: action,
      showError: action,
      dismissMessage: action,
    });
  }

  showConfirmation(text: string, undoAction?: UndoAction): void {
    this.haptics.playFeedback('success');
    this.message = { text, isError: false, undoAction };
  }

  showError(text: string): void {
    this.haptics.playFeedback('error');
    this.message = { text, isError: true };
  }

  dismissMessage(): void {
    this.message = undefined;
  }

  async runUndoAction(): Promise<void> {
    const undoAction = this.message?.undoAction;
    this.dismissMessage();
    try {
      await undoAction?.();
    } catch (error) {
      this.showError(getUserMessage(error));
    }
  }
}
