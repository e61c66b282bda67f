import * as Speech from "expo-speech";

import type { Language } from "@/i18n/language";
import type { Utterance } from "@/utils/player/cues";

async function hasVoice(language: Language): Promise<boolean> {
  // Android rejects when its speech engine cannot list any voice.
  const voices = await Speech.getAvailableVoicesAsync().catch(() => []);
  return voices.some((voice) => voice.language.split("-")[0] === language);
}

function stopSpeaking(): void {
  void Speech.stop();
}

/** Replaces the current speech. `onEnd` runs when the new speech ends, fails or is stopped. */
function speakUtterances(utterances: Utterance[], onEnd?: () => void): void {
  stopSpeaking();
  for (const [index, { text, language }] of utterances.entries()) {
    const onUtteranceEnd = index === utterances.length - 1 ? onEnd : undefined;
    Speech.speak(text, {
      // Android parses this as a language only, so it must not carry a region.
      language,
      // iOS then lowers other audio during a cue and handles interruptions itself.
      useApplicationAudioSession: false,
      onDone: onUtteranceEnd,
      onError: onUtteranceEnd,
      // iOS reports a stop only for the utterance in progress.
      onStopped: onEnd,
    });
  }
}

export { hasVoice, speakUtterances, stopSpeaking };
