import type { ReactElement } from "react";
import {
  type Control,
  Controller,
  type FieldPath,
  type FieldValues,
} from "react-hook-form";

import { DateField, type DateFieldProps } from "@/components/ui/DateField";

type FormDateFieldProps<Values extends FieldValues, Output> = Omit<
  DateFieldProps,
  "value" | "onChange" | "error"
> & {
  control: Control<Values, unknown, Output>;
  name: FieldPath<Values>;
};

function FormDateField<Values extends FieldValues, Output>({
  control,
  name,
  ...fieldProps
}: FormDateFieldProps<Values, Output>): ReactElement {
  return (
    <Controller
      control={control}
      name={name}
      render={({ field, fieldState }) => (
        <DateField
          {...fieldProps}
          value={field.value}
          onChange={field.onChange}
          error={fieldState.error?.message}
        />
      )}
    />
  );
}

export { FormDateField };
