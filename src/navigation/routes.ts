import type { NavigatorScreenParams } from "@react-navigation/native";
import type { NativeStackScreenProps } from "@react-navigation/native-stack";

type PatientDetailTab = "profile" | "programs" | "progress" | "messages";

type TherapistTabParams = {
  Patients: undefined;
  Library: undefined;
  Inbox: undefined;
  Settings: undefined;
};

type PatientTabParams = {
  Today: undefined;
  Program: undefined;
  Messages: undefined;
  Settings: undefined;
};

/** Every stack route. Each navigator registers only those of its role. */
type StackParams = {
  Welcome: undefined;
  SignUp: undefined;
  SignIn: undefined;
  Join: { code?: string } | undefined;
  ResetPassword: { email?: string } | undefined;

  EditProfile: undefined;
  ChangeEmail: undefined;
  ChangePassword: undefined;
  DeleteAccount: undefined;
  ProgramPdf: { patientId: string; programId: string };

  ProfileSetup: undefined;
  TherapistTabs: NavigatorScreenParams<TherapistTabParams> | undefined;
  InvitePatient: { patientId?: string } | undefined;
  PatientDetail: { patientId: string; tab?: PatientDetailTab };
  EditPatient: { patientId: string };
  ProgressPdf: { patientId: string; dayCount: 7 | 30 | 90 };
  ProgramBuilder: undefined;
  ProgramDetail: { patientId: string; programId: string };
  ProgramHistory: { patientId: string; programId: string };
  Templates: undefined;
  ExercisePicker: undefined;
  ExerciseDetail: { exerciseId: string };
  ExerciseEditor:
    | {
        exerciseId?: string;
        duplicateOfId?: string;
        draftId?: string;
        name?: string;
      }
    | undefined;
  Clinic: undefined;
  ReviewSettings: undefined;

  AccessEnded: undefined;
  PatientTabs: NavigatorScreenParams<PatientTabParams> | undefined;
  ProgramItem: { itemId: string };
  Player: undefined;
  Reminders: undefined;
};

type ScreenProps<Name extends keyof StackParams> = NativeStackScreenProps<
  StackParams,
  Name
>;

export type {
  PatientDetailTab,
  PatientTabParams,
  ScreenProps,
  StackParams,
  TherapistTabParams,
};
