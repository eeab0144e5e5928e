import type { CorrectionRequest } from "./corrections";
import type { QuestionProps } from "./question";
import { SetFormationDialog } from "./set-formation-dialog";
import { SetTypeDialog } from "./set-type-dialog";
import { TurnDialog } from "./turn-dialog";

const DIALOGS = { formation: SetFormationDialog, type: SetTypeDialog, turn: TurnDialog };

export function CorrectionDialog({ tool, ...props }: CorrectionRequest & QuestionProps) {
  const ToolDialog = DIALOGS[tool];
  return <ToolDialog {...props} />;
}
