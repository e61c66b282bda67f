import type { ReactElement } from "react";
import { useFormContext, useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { getErrorMessage, hasErrorCode } from "@/api/errors";
import { Banner } from "@/components/ui/Banner";
import { Button } from "@/components/ui/Button";
import { FormTextField } from "@/components/ui/FormTextField";
import { spacing } from "@/constants/theme";
import { useUser } from "@/context/user-context";
import { useLookUpProvider } from "@/hooks/account/profile";
import { normalizeIdentifier } from "@/utils/field-schemas";
import type { ProfileValues } from "@/utils/profile-schema";

const FILL_OPTIONS = { shouldDirty: true, shouldValidate: true };

/** Offers the lookup only when the server has a provider directory. */
function ProviderIdField(): ReactElement {
  const { t } = useTranslation();
  const { isProviderLookupAvailable } = useUser();
  const { control, setValue, setError, clearErrors } =
    useFormContext<ProfileValues>();
  const providerId = normalizeIdentifier(
    useWatch({ control, name: "providerId" })
  );
  const lookup = useLookUpProvider();

  function lookUpProvider(): void {
    if (!providerId) {
      setError(
        "providerId",
        { message: t("account.profile.providerIdMissing") },
        { shouldFocus: true }
      );
      return;
    }
    clearErrors("providerId");
    lookup.mutate(providerId, {
      onSuccess: ({ name, specialty }) => {
        setValue("displayName", name, FILL_OPTIONS);
        setValue("profession", specialty, FILL_OPTIONS);
      },
      onError: (error) => {
        const message =
          hasErrorCode(error, "not_found") ?
            t("account.profile.providerNotFound")
          : getErrorMessage(error);
        setError("providerId", { message });
      },
    });
  }

  return (
    <>
      <FormTextField
        control={control}
        name="providerId"
        label={t("account.profile.providerId")}
        isOptional
        hint={
          isProviderLookupAvailable ?
            t("account.profile.providerIdHint")
          : undefined
        }
        autoCapitalize="characters"
        autoCorrect={false}
        trailing={
          isProviderLookupAvailable && (
            <Button
              variant="text"
              size="small"
              label={t("account.profile.lookUp")}
              isBusy={lookup.isPending}
              onPress={lookUpProvider}
              style={styles.lookupButton}
            />
          )
        }
      />
      {lookup.data && lookup.variables === providerId && (
        <Banner
          tone="success"
          message={t("account.profile.providerFound", lookup.data)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  lookupButton: { paddingHorizontal: spacing.md },
});

export { ProviderIdField };
