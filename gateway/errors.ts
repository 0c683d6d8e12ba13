/** Every error a client can see. The words are fixed here, so none can carry a service's text. */
const ERRORS = {
  invalid_request: [400, "The request is not valid."],
  forbidden_origin: [403, "This web origin may not call the gateway. See GATEWAY_ALLOWED_ORIGINS."],
  not_found: [404, "There is nothing at this address."],
  too_large: [413, "The request is larger than 16 kB."],
  refused: [422, "The AI service declined this request."],
  nothing_to_suggest: [422, "There is nothing to suggest for these words."],
  rate_limited: [429, "Too many requests from this address. Try again shortly."],
  daily_cap: [429, "The gateway has used its AI calls for today."],
  service_busy: [429, "The AI service is busy. Try again shortly."],
  client_left: [400, "The client closed the connection."],
  internal: [500, "The gateway failed."],
  service_failed: [502, "The AI service failed."],
  service_timeout: [504, "The AI service took too long."],
} as const;

export type ErrorCode = keyof typeof ERRORS;

type Details = {
  /** Replaces the fixed message. Our own words only. */
  message?: string;
  /** For the operator's log. Our own words only: never a user's or a service's. */
  note?: string;
  retryAfterSeconds?: number;
};

export class GatewayError extends Error {
  readonly code: ErrorCode;
  readonly status: (typeof ERRORS)[ErrorCode][0];
  readonly details: Details;

  constructor(code: ErrorCode, details: Details = {}) {
    super(details.message ?? ERRORS[code][1]);
    this.code = code;
    this.status = ERRORS[code][0];
    this.details = details;
  }
}

/** Stops start-up. Its message is shown to the operator as it stands. */
export class SetupError extends Error {}
