import {
  requestConfirmation,
  resolveConfirmation,
} from "@/context/dialog-store";

const options = { title: "Delete?", confirmLabel: "Delete" };

it.each([true, false])(
  "resolves a request with the answer %s",
  async (isConfirmed) => {
    const request = requestConfirmation(options);

    resolveConfirmation(isConfirmed);

    await expect(request).resolves.toBe(isConfirmed);
  }
);

it("cancels an open request when another one arrives", async () => {
  const firstRequest = requestConfirmation(options);

  void requestConfirmation(options);

  await expect(firstRequest).resolves.toBe(false);
});
