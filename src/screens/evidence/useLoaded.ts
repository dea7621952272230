import { useEffect, useState } from 'react';
import { logFailure } from '@/helper/log';
import { useServices } from '@/hooks/useServices';
import type { Services } from '@/services';

/** What `load` finds for a kept file: undefined until then, and null if it fails. Keep `load` stable. */
export function useLoaded<T>(
  load: (services: Services, name: string) => Promise<T | null>,
  name: string,
): T | null | undefined {
  const services = useServices();
  const [loaded, setLoaded] = useState<{ name: string; value: T | null }>();
  useEffect(() => {
    load(services, name)
      .catch(logFailure('evidence.readFile'))
      .then(value => setLoaded({ name, value: value ?? null }));
  }, [load, services, name]);
  return loaded?.name === name ? loaded.value : undefined;
}
