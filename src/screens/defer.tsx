import { type ComponentProps, type ComponentType, useEffect, useState } from "react";

type Deferred = typeof import("./deferred");

let chunk: Deferred | undefined;

/**
 * A component from the deferred chunk. React.lazy would hold it back behind its fallback for
 * 300 ms, even when the chunk is already here.
 */
export function defer<Name extends keyof Deferred>(
  name: Name,
): ComponentType<ComponentProps<Deferred[Name]>> {
  return function DeferredComponent(props) {
    const [loaded, setLoaded] = useState(chunk);
    useEffect(() => {
      if (loaded) return;
      import("./deferred").then(
        (arrived) => setLoaded((chunk = arrived)),
        // Thrown from an update, the failure reaches the error screen.
        (error) =>
          setLoaded(() => {
            throw error;
          }),
      );
    }, [loaded]);
    const Component = loaded?.[name] as ComponentType<object> | undefined;
    return Component ? <Component {...(props as object)} /> : null;
  };
}
