import { shareAsync } from "expo-sharing";
import { Share } from "react-native";

import { sharing } from "../sharing";

jest.mock("expo-sharing", () => ({ shareAsync: jest.fn() }));

it("shares text as a message, which both platforms accept", async () => {
  const share = jest
    .spyOn(Share, "share")
    .mockResolvedValue({ action: "sharedAction" });

  await sharing.shareText("7K3M9QXA");

  expect(share).toHaveBeenCalledWith({ message: "7K3M9QXA" });
});

it("shares a stored file by its URI and MIME type", async () => {
  await sharing.shareFile("exports/data.json", "application/json");

  expect(shareAsync).toHaveBeenCalledWith(
    "file:///mock/document/exports/data.json",
    { mimeType: "application/json" }
  );
});
