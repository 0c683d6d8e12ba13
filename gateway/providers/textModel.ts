import * as z from "zod";

import { parseJson } from "@/lib/suggestions/readBody";

import { GatewayError } from "../errors";
import { LABELS_FORMAT, labelsMessages } from "../prompts/labels";
import type { Service } from "./service";
import type { LabelsProvider } from "./types";

const completionSchema = z.object({
  choices: z.array(
    z.object({
      finish_reason: z.string().nullish(),
      message: z.object({ content: z.string().nullish(), refusal: z.string().nullish() }).nullish(),
    }),
  ),
});
const answerSchema = z.object({ labels: z.array(z.string()) });

const LIST_MARKER = /^\s*(\d{1,2}[.)]|[-*•])\s+/;
const AMOUNT = /(?<![\d.,])\d+([.,]\d+)?\s?(mg|mcg|µg|μg|ml|iu)\b/gi;

/** A server that ignores the response format may put its reasoning first, or fence the JSON. */
function readAnswer(content: string): unknown {
  const answer = content.split("</think>").at(-1) ?? "";
  return parseJson(answer.trim().replace(/^```(json)?|```$/gi, ""));
}

/** The prompt forbids doses. One that a model makes up anyway never reaches a board. */
function withoutInventedAmounts(label: string, sentence: string): string {
  const compact = (amount: string): string => amount.replace(/\s/g, "").toLowerCase();
  const typed = (sentence.match(AMOUNT) ?? []).map(compact);
  return label.replace(AMOUNT, (amount) => (typed.includes(compact(amount)) ? amount : ""));
}

/** Labels from any chat-completions service. A `maxTokens` of 0 leaves the limit to the service. */
export function textModel(service: Service, maxTokens: number): LabelsProvider {
  function readLabels(reply: unknown): string[] {
    const choice = completionSchema.safeParse(reply).data?.choices[0];
    if (!choice) throw service.failure("sent something other than a chat completion");
    if (choice.message?.refusal || choice.finish_reason === "content_filter") {
      throw new GatewayError("refused");
    }
    if (choice.finish_reason === "length") {
      throw service.failure("was cut off; see GATEWAY_TEXT_MAX_TOKENS");
    }

    const answer = answerSchema.safeParse(readAnswer(choice.message?.content ?? ""));
    if (!answer.success) throw service.failure("did not answer with a list of labels");
    return answer.data.labels;
  }

  return {
    description: `the model ${service.model}`,
    async suggest(request, signal) {
      const body = {
        model: service.model,
        messages: labelsMessages(request),
        response_format: LABELS_FORMAT,
        max_tokens: maxTokens || undefined,
      };
      const labels = await service.post("/chat/completions", body, signal, readLabels);
      return labels.map((label) =>
        withoutInventedAmounts(label.replace(LIST_MARKER, ""), request.sentence),
      );
    },
  };
}
