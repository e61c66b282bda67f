import { z } from "zod";

import type { Schemas } from "@/api/types";
import { BODY_REGIONS, EQUIPMENT } from "@/constants/taxonomy";
import { i18n } from "@/i18n";

import {
  nameSchema,
  optionalNameSchema,
  optionalTextSchema,
} from "./field-schemas";
import { getTextDirection } from "./text-direction";

type MediaKind = "image" | "video";
/** A compressed file in the device's file storage, which the server does not have yet. */
type LocalMedia = { kind: MediaKind; path: string };
type RemoteMedia = { kind: MediaKind; key: string; url: string | null };
type FormMedia = LocalMedia | RemoteMedia;

const exerciseFormSchema = z.object({
  nameEn: nameSchema,
  nameAr: optionalNameSchema,
  instructionsEn: optionalTextSchema,
  instructionsAr: optionalTextSchema,
  bodyRegion: z.enum(BODY_REGIONS, {
    error: () => i18n.t("exerciseEditor.errors.noRegion"),
  }),
  equipment: z.array(z.enum(EQUIPMENT)),
  media: z.array(z.custom<FormMedia>()),
});

type ExerciseFormValues = z.infer<typeof exerciseFormSchema>;

/** `name` goes into the field for its script. */
function createBlankFormValues(name = ""): Partial<ExerciseFormValues> {
  const isArabic = getTextDirection(name) === "rtl";
  return {
    nameEn: isArabic ? "" : name,
    nameAr: isArabic ? name : "",
    instructionsEn: "",
    instructionsAr: "",
    bodyRegion: undefined,
    equipment: [],
    media: [],
  };
}

function toFormValues(exercise: Schemas["Exercise"]): ExerciseFormValues {
  return {
    nameEn: exercise.nameEn,
    nameAr: exercise.nameAr ?? "",
    instructionsEn: exercise.instructionsEn,
    instructionsAr: exercise.instructionsAr ?? "",
    bodyRegion: exercise.bodyRegion,
    equipment: exercise.equipment,
    media: exercise.mediaKeys.map((key, index) =>
      exercise.mediaType === "video" ?
        { kind: "video", key, url: exercise.videoUrl }
      : { kind: "image", key, url: exercise.imageUrls[index] ?? null }
    ),
  };
}

function isLocalMedia(media: FormMedia): media is LocalMedia {
  return "path" in media;
}

export {
  createBlankFormValues,
  exerciseFormSchema,
  isLocalMedia,
  toFormValues,
};
export type { ExerciseFormValues, FormMedia, LocalMedia, MediaKind };
