import type {
  MediaPicker,
  PickedMedia,
  PickRequest,
} from "@/device/media-picker";

function chooseFiles({ kind, maxCount = 1 }: PickRequest): Promise<File[]> {
  return new Promise((resolve) => {
    const input = document.createElement("input");
    input.type = "file";
    input.accept = `${kind}/*`;
    input.multiple = maxCount > 1;
    input.onchange = () => resolve([...(input.files ?? [])].slice(0, maxCount));
    input.oncancel = () => resolve([]);
    input.click();
  });
}

function readDurationMs(uri: string): Promise<number | null> {
  return new Promise((resolve) => {
    const video = document.createElement("video");
    video.onloadedmetadata = () => resolve(video.duration * 1000);
    video.onerror = () => resolve(null);
    video.src = uri;
  });
}

async function describeFile(
  file: File,
  { kind }: PickRequest
): Promise<PickedMedia> {
  const uri = URL.createObjectURL(file);
  return {
    uri,
    durationMs: kind === "video" ? await readDurationMs(uri) : null,
  };
}

/** A file chooser for both sources. Set `cameraPermission` to "denied" in localStorage to refuse. */
const mediaPicker: MediaPicker = {
  async pickMedia(request) {
    if (
      request.source === "camera" &&
      localStorage.getItem("cameraPermission") === "denied"
    )
      return "denied";
    const files = await chooseFiles(request);
    return Promise.all(files.map((file) => describeFile(file, request)));
  },
};

export { mediaPicker };
