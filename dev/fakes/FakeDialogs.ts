import type { Confirmation, Dialogs } from "@/services/dialogs/types";

/** Records each confirmation and answers it with `isConfirmed`. */
export class FakeDialogs implements Dialogs {
  readonly confirmations: Confirmation[] = [];
  isConfirmed = true;

  async requestConfirmation(confirmation: Confirmation): Promise<boolean> {
    this.confirmations.push(confirmation);
    return this.isConfirmed;
  }
}
