import type { ChapterContext, MascotContext } from "./context";
import { selectPathAdvice } from "./pathAdvice";
import type { MascotPose } from "./poses";
import { selectAnswerAdvice, selectSummaryAdvice } from "./sessionAdvice";
import { type MascotAdvice, type MascotSituation, SITUATIONS } from "./situations";
import { selectVariantIndex } from "./variants";

export type MascotMessage = MascotAdvice & { variant: number; pose: MascotPose };

/** The variant that was last shown in each situation. */
export type VariantHistory = Partial<Record<MascotSituation, number>>;

const REVIEW_SITUATIONS = {
  vocab: "reviewVocabulary",
  form: "reviewForms",
  even: "reviewEven",
} as const;

function selectChapterAdvice(context: ChapterContext): MascotAdvice {
  const { chapterId } = context;
  if (context.isMastered) {
    return { situation: "chapterRevisited" };
  }
  if (context.isBoss) {
    return { situation: "bossIntro" };
  }
  if (!context.isGrammarSeen) {
    return { situation: "chapterGrammar", action: { type: "openGrammar", chapterId } };
  }
  return {
    situation: "chapterNextSet",
    values: { setNumber: context.nextSetNumber },
    action: { type: "startLesson", chapterId },
  };
}

export function selectMascotAdvice(context: MascotContext): MascotAdvice {
  switch (context.kind) {
    case "path":
      return selectPathAdvice(context);
    case "chapter":
      return selectChapterAdvice(context);
    case "answer":
      return selectAnswerAdvice(context);
    case "summary":
      return selectSummaryAdvice(context);
    case "goalChoice":
      return { situation: `goal${context.dailyGoalXp}` };
    case "nameChoice":
      return context.name === null
        ? { situation: "nameQuestion" }
        : { situation: "nameGreeting", values: { name: context.name } };
    case "itemTypeIntro":
      return { situation: `${context.itemType}Intro` };
    case "review":
      return context.dueCount === 0
        ? { situation: "reviewEmpty" }
        : {
            situation: REVIEW_SITUATIONS[context.emphasizedSkill ?? "even"],
            action: { type: "startReview" },
          };
    default:
      return { situation: context.kind };
  }
}

/** Picks the most important message for `context`, in another wording than the last time. */
export function selectMascotMessage(
  context: MascotContext,
  history: VariantHistory,
  random: () => number
): MascotMessage {
  const advice = selectMascotAdvice(context);
  const { pose, variantCount } = SITUATIONS[advice.situation];
  return {
    ...advice,
    pose,
    variant: selectVariantIndex(variantCount, history[advice.situation], random),
  };
}
