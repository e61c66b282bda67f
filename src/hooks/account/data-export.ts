import { useMutation, type UseMutationResult } from "@tanstack/react-query";

import { getApi } from "@/api/client";
import { readData } from "@/api/transport";
import { useUser } from "@/context/user-context";
import { getAccountDirectory } from "@/device/account-files";
import { getDevice } from "@/device/services";
import { showErrorToast } from "@/hooks/forms/server-errors";
import { getToday } from "@/utils/calendar-date";

async function shareDataExport(userId: string): Promise<void> {
  const { fileStorage, sharing } = getDevice();
  const dataExport = await readData(getApi().GET("/me/export"));
  const path = `${getAccountDirectory(userId, "exports")}/muruna-data-${getToday()}.json`;
  await fileStorage.writeText(path, JSON.stringify(dataExport, null, 2));
  await sharing.shareFile(path, "application/json");
}

function useExportData(): UseMutationResult<void, Error, void> {
  const { id } = useUser();
  return useMutation<void, Error>({
    mutationFn: () => shareDataExport(id),
    onError: showErrorToast,
  });
}

export { useExportData };
