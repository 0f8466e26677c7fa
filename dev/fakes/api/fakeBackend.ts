import { ApiError } from "@/services/api/ApiError";
import type { User } from "@/services/api/schema";

/** What the in-memory API modules share: the signed-in user and the means to force failures. */
export interface FakeBackend {
  user: User | null;
  /** While false, every request rejects with a network error although the phone is online. */
  isServerReachable: boolean;
  /** The operations that reached the server, such as "messages.markRead", in order. */
  receivedOperations: string[];
  canConnect(): boolean;
  /** Runs handler as the server's side of operation, unless a failure is forced. */
  handleRequest<Result>(operation: string, handler: () => Result): Promise<Result>;
  /** Rejects the next call of operation without running it. Repeated calls accumulate. */
  failNextRequest(operation: string, error?: ApiError): void;
  /** Runs the next call of operation, then rejects it with a timeout. */
  loseNextResponse(operation: string): void;
  /** Runs the next call of operation, and responds when the returned function is called. */
  holdNextResponse(operation: string): () => void;
}

type Interceptor = <Result>(handler: () => Result) => Promise<Result>;

export function createFakeBackend(isPhoneOnline: () => boolean = () => true): FakeBackend {
  const interceptors = new Map<string, Interceptor[]>();

  function addInterceptor(operation: string, interceptor: Interceptor): void {
    interceptors.set(operation, [...(interceptors.get(operation) ?? []), interceptor]);
  }

  const backend: FakeBackend = {
    user: null,
    isServerReachable: true,
    receivedOperations: [],
    canConnect: () => isPhoneOnline() && backend.isServerReachable,
    async handleRequest(operation, handler) {
      if (!backend.canConnect()) {
        throw new ApiError({ kind: "network" });
      }
      backend.receivedOperations.push(operation);
      const interceptor = interceptors.get(operation)?.shift();
      return interceptor ? interceptor(handler) : handler();
    },
    failNextRequest(operation, error = new ApiError({ kind: "response", status: 500 })) {
      addInterceptor(operation, () => Promise.reject(error));
    },
    loseNextResponse(operation) {
      addInterceptor(operation, async (handler) => {
        handler();
        throw new ApiError({ kind: "timeout" });
      });
    },
    holdNextResponse(operation) {
      let releaseResponse: () => void;
      const release = new Promise<void>((resolve) => {
        releaseResponse = resolve;
      });
      addInterceptor(operation, async (handler) => {
        const result = handler();
        await release;
        return result;
      });
      return () => releaseResponse();
    },
  };
  return backend;
}
