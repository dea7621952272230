import type { ViewServices } from '@/hooks/useServices';

/** For what lies behind the lock: work that ends there cannot speak, take focus or take the back button. */
export function mutedWhile(
  services: ViewServices,
  covered: () => boolean,
): ViewServices {
  const { screenReader, shell } = services;
  return {
    ...services,
    screenReader: {
      ...screenReader,
      announce: message => covered() || screenReader.announce(message),
      focus: view => covered() || screenReader.focus(view),
    },
    shell: {
      ...shell,
      onBack: listener => shell.onBack(() => !covered() && listener()),
    },
  };
}
