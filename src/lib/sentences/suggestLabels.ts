import type { BoardType } from "@/constants/boards";

import { splitSteps } from "./splitSteps";

/** The built-in provider's labels, or `null` for a sentence that it cannot understand. */
export async function suggestLabels(request: {
  sentence: string;
  language: string;
  boardType: BoardType;
}): Promise<string[] | null> {
  const steps = splitSteps(request.sentence, request.language);
  return steps.length > 1 ? steps : null;
}
