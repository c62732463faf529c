import { z } from "zod";

const MAX_SESSION_XP = 200;
const MAX_TARGETS_PER_CHAPTER = 500;

/** jsonb cannot store U+0000 or a lone surrogate. */
const textSchema = z
  .string()
  .refine(
    (text) => !/[\p{Cc}\p{Cs}]/u.test(text),
    "Contains a control character or lone surrogate"
  );

const idSchema = textSchema.min(1).max(200);
const countSchema = z.int().min(0).max(1_000_000);
const chapterIdSchema = z.int().min(1).max(104);
const localDateSchema = z.iso.date();
const dailyGoalXpSchema = z.union([z.literal(10), z.literal(20), z.literal(30)]);

/** Milliseconds since the Unix epoch. */
export const timestampSchema = z.int();
export const languageSchema = z.enum(["de", "en"]);

const displayNameSchema = textSchema.refine(
  (name) => /^.{3,20}$/u.test(name),
  "Expected 3 to 20 code points"
);

const writeStampSchema = z.object({ updatedAt: timestampSchema, writeId: textSchema.max(64) });

export const settingSchema = z
  .discriminatedUnion("key", [
    writeStampSchema.extend({ key: z.literal("displayName"), value: displayNameSchema }),
    writeStampSchema.extend({ key: z.literal("dailyGoalXp"), value: dailyGoalXpSchema }),
    writeStampSchema.extend({
      key: z.literal("reminderTime"),
      value: z.iso.time({ precision: -1 }).nullable(),
    }),
    writeStampSchema.extend({ key: z.literal("sound"), value: z.boolean() }),
    writeStampSchema.extend({ key: z.literal("language"), value: languageSchema }),
    writeStampSchema.extend({
      key: z.literal("caseOrder"),
      value: z.enum(["traditional", "british"]),
    }),
    writeStampSchema.extend({ key: z.literal("isDiscoverable"), value: z.boolean() }),
    writeStampSchema.extend({
      key: z.literal("introducedItemTypes"),
      value: z.array(idSchema).max(50),
    }),
  ])
  .meta({ id: "SettingRecord" });

export const cardSchema = writeStampSchema
  .extend({
    id: idSchema,
    targetId: idSchema,
    skill: z.enum(["vocab", "form", "syntax", "reading"]),
    chapterId: chapterIdSchema,
    easiness: z.number().min(1.3).max(2.5),
    intervalDays: countSchema,
    repetitions: countSchema,
    lapses: countSchema,
    dueAt: timestampSchema,
    lastAdvancedDate: localDateSchema.nullable(),
    lastLapsedDate: localDateSchema.nullable(),
    missedWordId: idSchema.nullable(),
  })
  .meta({ id: "ReviewCard" });

export const chapterSchema = z
  .object({
    chapterId: chapterIdSchema,
    targetScores: z
      .record(idSchema, z.union([z.literal(0), z.literal(1), z.literal(2)]))
      .refine(
        (scores) => Object.keys(scores).length <= MAX_TARGETS_PER_CHAPTER,
        `Exceeds ${MAX_TARGETS_PER_CHAPTER} targets`
      ),
    testPassed: z.boolean(),
    bossPassed: z.boolean(),
    grammarSeen: z.boolean(),
    mastered: z.boolean(),
    updatedAt: timestampSchema,
  })
  .meta({ id: "ChapterProgress" });

export const logSchema = z
  .object({
    id: idSchema,
    kind: z.enum(["lesson", "boss", "review", "flash", "reading", "practice", "chapterTest"]),
    chapterId: chapterIdSchema.nullable(),
    correct: countSchema,
    total: countSchema,
    xp: z.int().min(0).max(MAX_SESSION_XP),
    startedAt: timestampSchema,
    completedAt: timestampSchema,
    localDate: localDateSchema,
    dailyGoalXp: dailyGoalXpSchema,
    isPerfect: z.boolean(),
  })
  .meta({ id: "SessionLog" });

export const purchaseSchema = z
  .object({ id: idSchema, purchasedAt: timestampSchema, localDate: localDateSchema })
  .meta({ id: "FreezePurchase" });
