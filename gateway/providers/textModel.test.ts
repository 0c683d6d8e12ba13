import { gatewayBefore } from "../../test/gateway/harness";
import { completion, json, labelsCompletion } from "../../test/gateway/mockService";

it("asks for labels with a JSON schema, and fits the answer to the board", async () => {
  const answer = labelsCompletion(["1. Homework ", "", `- ${"a".repeat(60)}`, "Bed"]);
  const { gateway, service } = await gatewayBefore(answer);
  expect((await gateway.labels({ boardType: "firstThen" })).json).toEqual({
    labels: ["Homework", "a".repeat(40)],
    dropped: 1,
  });
  expect(service.calls[0].body).toMatchObject({
    model: "text-model",
    max_tokens: 1024,
    messages: [{ role: "system" }, { role: "user", content: expect.stringContaining("homework") }],
    response_format: { type: "json_schema", json_schema: { schema: { required: ["labels"] } } },
  });
});

it("can leave the token limit to the service", async () => {
  const { gateway, service } = await gatewayBefore(json({}), { GATEWAY_TEXT_MAX_TOKENS: "0" });
  await gateway.labels();
  expect(service.calls[0].body).not.toHaveProperty("max_tokens");
});

it.each(['```json\n{"labels":["TV"]}\n```', '<think>{"a":1}</think>\n{"labels":["TV"]}'])(
  "finds the answer in %j",
  async (content) => {
    const { gateway } = await gatewayBefore(completion(content));
    expect((await gateway.labels()).json).toEqual({ labels: ["TV"] });
  },
);

it("removes a dose that the user did not type, and keeps their numbers", async () => {
  const answer = labelsCompletion(["Syrup 5 ml", "Take 25mg pill", "7.30 Bus", "10 jumps"]);
  const { gateway } = await gatewayBefore(answer);
  const { json } = await gateway.labels({ sentence: "syrup 5ml, pill, 7.30 bus, 10 jumps" });
  expect(json.labels).toEqual(["Syrup 5 ml", "Take pill", "7.30 Bus", "10 jumps"]);
});

it.each([
  ["a refusal", 422, json({ choices: [{ message: { content: null, refusal: "No" } }] })],
  ["a filtered answer", 422, completion('{"labels":["TV"]}', "content_filter")],
  ["an empty list", 422, labelsCompletion([" "])],
  ["a cut-off answer", 502, completion('{"labels":["TV"]}', "length")],
  ["no content", 502, completion(null)],
  ["prose", 502, completion("Here are your steps!")],
  ["labels that are not text", 502, labelsCompletion(["TV", 2])],
  ["labels that are not a list", 502, labelsCompletion("TV")],
])("answers %s with %i", async (_name, status, handler) => {
  const { gateway } = await gatewayBefore(handler);
  expect((await gateway.labels()).status).toBe(status);
});
