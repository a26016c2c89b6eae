import { audienceSchema, idSchema } from "./common";
import { mediaKeySchema, storedFileSchema } from "./media";
import { line } from "./text";
import { z } from "./zod";

export const MAX_FORM_FIELDS = 200;
const MAX_FIELD_OPTIONS = 200;
export const MAX_ANSWER_LENGTH = 20_000;
/** For a form's questions together, and for one person's answers together, measured as JSON. */
export const MAX_FORM_SIZE = 200_000;
export const MAX_SUBMISSION_VERSIONS = 50;

export const FIELD_TYPES = [
  "text",
  "longtext",
  "number",
  "date",
  "choice",
  "multichoice",
  "checkbox",
  "file",
] as const;
export type FieldType = (typeof FIELD_TYPES)[number];

export const hasOptions = (type: FieldType): boolean => type === "choice" || type === "multichoice";
export const holdsText = (type: FieldType): boolean => type === "text" || type === "longtext";

const fitsSizeLimit = (value: unknown): boolean => JSON.stringify(value).length <= MAX_FORM_SIZE;
const LENGTH_MESSAGE = `Give a whole number from 1 to ${MAX_ANSWER_LENGTH}.`;

const storedField = z.object({
  key: z.string(),
  label: z.string(),
  type: z.enum(FIELD_TYPES),
  required: z.boolean(),
  options: z.array(z.string()).nullish(),
  maxLength: z.number().nullish(),
});
export type FormField = z.infer<typeof storedField>;

export const formFieldSchema = storedField
  .extend({
    // JSON parsers drop or refuse this one key, so its answer could never be sent.
    key: line(64, "Give the field a key.").refine((key) => key !== "__proto__", "Use another key."),
    label: line(500, "Enter the question."),
    required: z.boolean().default(false),
    options: z
      .array(line(200, "An option cannot be blank."))
      .max(MAX_FIELD_OPTIONS, `Use at most ${MAX_FIELD_OPTIONS} options.`)
      .nullish(),
    maxLength: z
      .int(LENGTH_MESSAGE)
      .min(1, LENGTH_MESSAGE)
      .max(MAX_ANSWER_LENGTH, LENGTH_MESSAGE)
      .nullish(),
  })
  .superRefine(({ type, options }, context) => {
    if (!hasOptions(type)) return;
    const refuse = (message: string): void =>
      context.addIssue({ code: "custom", path: ["options"], message });
    if (!options?.length) refuse("Give at least one option.");
    else if (new Set(options).size < options.length) refuse("Each option can appear only once.");
  });

export const formInputSchema = z.object({
  title: line(120, "Enter a title."),
  fields: z
    .array(formFieldSchema)
    .max(MAX_FORM_FIELDS, `Use at most ${MAX_FORM_FIELDS} questions.`)
    .refine(
      (fields) => new Set(fields.map(({ key }) => key)).size === fields.length,
      "Each field needs a key of its own.",
    )
    .refine(fitsSizeLimit, "These questions are too long for one form. Split it in two."),
  requiresSignature: z.boolean(),
  audienceGroupIds: audienceSchema,
  open: z.boolean(),
});
export type FormInput = z.infer<typeof formInputSchema>;

export const formChangesSchema = formInputSchema.partial();
export type FormChanges = z.infer<typeof formChangesSchema>;

const formSchema = z.object({
  id: idSchema,
  title: z.string(),
  fields: z.array(storedField),
  requiresSignature: z.boolean(),
  /** Empty means any account. */
  audienceGroupIds: z.array(idSchema),
  open: z.boolean(),
  createdAt: z.string(),
});
export type Form = z.infer<typeof formSchema>;

export const managedFormSchema = formSchema.extend({ unreviewed: z.number() });
export type ManagedForm = z.infer<typeof managedFormSchema>;

const answerSchema = z.union([z.string(), z.number(), z.boolean(), z.array(z.string()), z.null()]);
export type Answer = z.infer<typeof answerSchema>;

const answersSchema = z.record(z.string(), answerSchema);
export type Answers = z.infer<typeof answersSchema>;

const TOO_MUCH = "These answers are too long to send. Shorten them, or attach a file instead.";

/** A draft may be unfinished or wrong, so only its shape and size are checked. */
export const draftInputSchema = z.object({
  answers: answersSchema.refine(fitsSizeLimit, TOO_MUCH),
  baseRevision: z.int().min(0),
});
export type DraftInput = z.infer<typeof draftInputSchema>;

export const draftSchema = z.object({
  answers: answersSchema,
  revision: z.number(),
  /** The files that the answers name. */
  files: z.array(storedFileSchema),
  status: z.literal("draft"),
  updatedAt: z.string(),
});
export type Draft = z.infer<typeof draftSchema>;

export const submitInputSchema = z.object({
  answers: answersSchema.refine(fitsSizeLimit, TOO_MUCH),
  signatureKey: mediaKeySchema.nullish(),
});
export type SubmitInput = z.infer<typeof submitInputSchema>;

const submissionStatusSchema = z.enum(["submitted", "resubmitted", "reviewed"]);
export type SubmissionStatus = z.infer<typeof submissionStatusSchema>;

const submissionVersionSchema = z.object({
  version: z.number(),
  /** The questions as they were when this version was sent. */
  fields: z.array(storedField),
  answers: answersSchema,
  files: z.array(storedFileSchema),
  signatureKey: mediaKeySchema.nullable(),
  submittedAt: z.string(),
});
export type SubmissionVersion = z.infer<typeof submissionVersionSchema>;

export const submissionSchema = submissionVersionSchema.extend({
  id: idSchema,
  formId: idSchema,
  formTitle: z.string(),
  /** These three are null once the account is deleted. */
  userId: idSchema.nullable(),
  userName: z.string().nullable(),
  userEmail: z.string().nullable(),
  status: submissionStatusSchema,
  updatedAt: z.string(),
  /** The earlier versions, oldest first. */
  history: z.array(submissionVersionSchema),
});
export type Submission = z.infer<typeof submissionSchema>;

/** Naming the version that was read keeps a newer one from being marked reviewed unseen. */
export const reviewInputSchema = z.object({ version: z.int().optional() });

/** A form with the caller's own work on it. */
export const myFormSchema = formSchema.extend({
  draft: draftSchema.nullable(),
  submission: submissionSchema.nullable(),
});
export type MyForm = z.infer<typeof myFormSchema>;
