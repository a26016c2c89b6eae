import { useQuery } from "@tanstack/react-query";
import { FLEETING } from "../api/serverCache";
import type { PendingQuery } from "../components/NotLoaded";

/**
 * Makes a hook for code that the web downloads when it is first needed. `React.lazy` would keep a
 * failed download for good, and hold each screen back behind its fallback.
 */
export function lateCode<Code>(
  name: string,
  load: () => Promise<Code>,
): () => { code: Code | undefined; query: PendingQuery } {
  // Outside the cache, which a sign-in or sign-out empties.
  let code: Code | undefined;
  return function useLateCode() {
    const query = useQuery({
      queryKey: [FLEETING, "code", name],
      queryFn: async () => Boolean((code = await load())),
      enabled: code === undefined,
      notifyOnChangeProps: ["status", "isFetching"],
    });
    return { code, query };
  };
}
