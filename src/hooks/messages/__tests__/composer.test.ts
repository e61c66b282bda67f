import { QueryClientProvider } from "@tanstack/react-query";
import { act, renderHook, waitFor } from "@testing-library/react-native";
import { createElement } from "react";

import { AccountContext } from "@/context/account-context";
import { getMessageDraft } from "@/context/message-draft-store";
import { closeDatabase } from "@/db/account-database";
import { compressImage } from "@/device/image-compression";
import { getDevice } from "@/device/services";
import { useComposer } from "@/hooks/messages/composer";
import { PATIENT_ID } from "@test/factories";
import { forceSignOut, openSignedInAccount } from "@test/outbox";

jest.mock("@/device/image-compression", () => ({ compressImage: jest.fn() }));

const IMAGE = { uri: "file:///photo.jpg", width: 800, height: 600 };

let account;

function AccountProviders({ children }) {
  return createElement(
    QueryClientProvider,
    { client: account.queryClient },
    createElement(AccountContext, { value: account }, children)
  );
}

async function attachImage() {
  const { result } = renderHook(() => useComposer(PATIENT_ID), {
    wrapper: AccountProviders,
  });
  await act(async () => result.current.attachImage("library"));
  await waitFor(() => expect(account.queryClient.isMutating()).toBe(0));
}

beforeEach(async () => {
  account = await openSignedInAccount("user-a");
  getDevice().mediaPicker.pickMedia.mockResolvedValue([IMAGE]);
});

afterEach(closeDatabase);

it("adds a picked image to the draft", async () => {
  compressImage.mockResolvedValue(IMAGE);

  await attachImage();

  expect(getMessageDraft(PATIENT_ID).attachment.path).toMatch(
    /^accounts\/user-a\/outbox\//
  );
});

it("keeps an image from a user who signs in during its compression", async () => {
  compressImage.mockImplementation(async () => {
    await forceSignOut(account);
    await openSignedInAccount("user-b");
    return IMAGE;
  });

  await attachImage();

  expect(getMessageDraft(PATIENT_ID).attachment).toBeNull();
});
