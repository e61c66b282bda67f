import { account } from "./account";
import { auth } from "./auth";
import { builder } from "./builder";
import { clinic } from "./clinic";
import { common } from "./common";
import { dosage } from "./dosage";
import { errors } from "./errors";
import { exerciseEditor } from "./exercise-editor";
import { library } from "./library";
import { media } from "./media";
import { messages } from "./messages";
import { navigation } from "./navigation";
import { outbox } from "./outbox";
import { patients } from "./patients";
import { pdf } from "./pdf";
import { player } from "./player";
import { programs } from "./programs";
import { progress } from "./progress";
import { reminders } from "./reminders";
import { settings } from "./settings";
import { taxonomy } from "./taxonomy";
import { templates } from "./templates";
import { today } from "./today";

const en = {
  account,
  auth,
  builder,
  clinic,
  common,
  dosage,
  errors,
  exerciseEditor,
  library,
  media,
  messages,
  navigation,
  outbox,
  patients,
  pdf,
  player,
  programs,
  progress,
  reminders,
  settings,
  taxonomy,
  templates,
  today,
};

export { en };
