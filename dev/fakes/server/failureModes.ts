import type { Fetch } from "@/services/api";

/**
 * `offline`: the request is not delivered. `timeout`: no answer until the client aborts.
 * `lostResponse`: the request is processed, and the connection fails before the answer.
 */
export type FailureMode =
  | "none"
  | "offline"
  | "timeout"
  | "lostResponse"
  | "serverError"
  | "unauthorized";

export async function fetchWithFailure(
  mode: FailureMode,
  request: Request,
  fetch: Fetch
): Promise<Response> {
  switch (mode) {
    case "none":
      return fetch(request);
    case "offline":
      throw new TypeError("Network request failed");
    case "timeout":
      return new Promise((_resolve, reject) => {
        request.signal.addEventListener("abort", () => reject(new Error("Aborted")));
      });
    case "lostResponse":
      await fetch(request);
      throw new TypeError("Connection reset");
    case "serverError":
      return new Response("<h1>Bad Gateway</h1>", { status: 502 });
    case "unauthorized":
      return new Response(JSON.stringify({ code: "unauthorized", message: "Simulated" }), {
        status: 401,
      });
  }
}
