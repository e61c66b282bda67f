import { act, renderHook } from "@testing-library/react-native";

import { authActions } from "@/context/auth-store";
import { requestConfirmation } from "@/context/dialog-store";
import { showToast, useToast } from "@/context/toast-store";
import { getDevice } from "@/device/services";
import { signIn } from "@test/account";
import { buildTherapistUser } from "@test/factories";

beforeEach(() => signIn(buildTherapistUser({ id: "user-a" })));

it("cancels an open confirmation on a forced sign-out", async () => {
  const confirmation = requestConfirmation({ title: "Archive Sam Test?" });

  await authActions.signOut("expired");

  await expect(confirmation).resolves.toBe(false);
});

it("removes the toast on a forced sign-out", async () => {
  showToast({ message: "Assigned to Sam Test" });
  const { result } = renderHook(useToast);

  await act(() => authActions.signOut("expired"));

  expect(result.current).toBeNull();
});

it("deletes the database key although cancelling the reminders fails", async () => {
  const { notificationScheduler, secureStorage } = getDevice();
  notificationScheduler.cancelAll.mockRejectedValue(
    new Error("Cancellation failed")
  );

  await authActions.signOut("requested");

  expect(await secureStorage.getItem("database-key.user-a")).toBeNull();
});
