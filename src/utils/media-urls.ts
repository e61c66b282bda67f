import type { Schemas } from "@/api/types";

type ProgramItem = Schemas["ProgramItem"];

const RECENT_ATTACHMENT_COUNT = 5;

function listImageUrls(items: ProgramItem[]): string[] {
  return items
    .flatMap(({ exercise }) => [exercise.thumbnailUrl, ...exercise.imageUrls])
    .filter((url) => url !== null);
}

function listVideoUrls(items: ProgramItem[]): string[] {
  return items.flatMap(({ exercise }) => exercise.videoUrl ?? []);
}

/** `messages` are newest first. */
function listRecentAttachmentUrls(messages: Schemas["Message"][]): string[] {
  return messages
    .flatMap(({ attachmentUrl }) => attachmentUrl ?? [])
    .slice(0, RECENT_ATTACHMENT_COUNT);
}

export { listImageUrls, listRecentAttachmentUrls, listVideoUrls };
