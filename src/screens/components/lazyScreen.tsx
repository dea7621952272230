import { useEffect, useState, type ComponentType, type ReactNode } from 'react';

type LazyScreen<Props> = ComponentType<Props> & {
  preload: () => Promise<void>;
};

/**
 * A screen whose code runs on first use. Unlike `React.lazy` it draws at once
 * when preloaded, and React does not hold it back as it does a suspended tree.
 */
export function lazyScreen<Props extends object>(
  load: () => Promise<{ default: ComponentType<Props> }>,
): LazyScreen<Props> {
  let Loaded: ComponentType<Props> | undefined;
  const preload = async (): Promise<void> => {
    Loaded = (await load()).default;
  };

  function Screen(props: Props): ReactNode {
    const [outcome, setOutcome] = useState<{ error?: unknown }>({});
    const waiting = !Loaded;
    useEffect(() => {
      if (waiting) {
        preload().then(
          () => setOutcome({}),
          error => setOutcome({ error }),
        );
      }
    }, [waiting]);
    if (outcome.error) {
      throw outcome.error;
    }
    return Loaded && <Loaded {...props} />;
  }

  return Object.assign(Screen, { preload });
}
