import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { TextField } from "@/components/text-field";
import { ChoiceList } from "@/components/tile";
import {
  type Answer,
  type AnsweredItem,
  type ExerciseItem,
  type Hint,
  MAX_ANSWER_LENGTH,
} from "@/domain/exercises";

import { SentenceBuilder } from "./SentenceBuilder";

type AnswerInputProps = {
  item: ExerciseItem;
  draft: Answer | null;
  hint?: Hint | null;
  answeredItem?: AnsweredItem;
  onChange: (answer: Answer) => void;
  onSubmit?: () => void;
};

export function AnswerInput({
  item,
  draft,
  hint,
  answeredItem,
  onChange,
  onSubmit,
}: AnswerInputProps): ReactNode {
  const { t } = useTranslation();
  const result = answeredItem && (answeredItem.isCorrect ? "correct" : "incorrect");

  if (item.type === "buildSentence") {
    return (
      <SentenceBuilder
        tiles={item.tiles}
        selectedIds={draft?.type === "tiles" ? draft.tileIds : []}
        eliminatedId={hint?.kind === "removeTile" ? hint.tileId : undefined}
        result={result}
        onChange={(tileIds) => onChange({ type: "tiles", tileIds })}
      />
    );
  }
  if ("choices" in item) {
    return (
      <ChoiceList
        choices={item.choices}
        labels={
          item.type === "identifyElement"
            ? item.choices.map((element) => t(`grammar.elements.${element}`))
            : item.choices
        }
        selectedChoice={draft?.type === "choice" ? draft.choice : undefined}
        eliminatedChoices={hint?.kind === "removeChoices" ? hint.choices : []}
        correctChoice={answeredItem && item.correctChoice}
        onSelect={(choice) => onChange({ type: "choice", choice })}
      />
    );
  }
  return (
    <TextField
      label={t("exercise.answer")}
      isLabelHidden
      placeholder={t(
        item.type === "typeMeaning" ? "exercise.meaningPlaceholder" : "exercise.latinPlaceholder"
      )}
      value={draft?.type === "text" ? draft.text : ""}
      onChangeText={(text) => onChange({ type: "text", text })}
      onSubmitEditing={onSubmit}
      editable={!answeredItem}
      tint={result}
      maxLength={MAX_ANSWER_LENGTH}
      importantForAutofill="no"
      returnKeyType="done"
      submitBehavior="submit"
      autoFocus
    />
  );
}
