import type { ViewServices } from '@/hooks/useServices';

/** For what lies behind the lock: work that ends there cannot speak, take focus or take the back button. */
export function mutedWhile(
  services: ViewServices,
  covered: () => boolean,
): ViewServices {
  const { screenReader, shell } = services;
  const muted =
    <T>(act: (value: T) => void) =>
    (value: T): void => {
      if (!covered()) {
        act(value);
      }
    };
  return {
    ...services,
    screenReader: {
      ...screenReader,
      announce: muted(screenReader.announce),
      focus: muted(screenReader.focus),
    },
    shell: {
      ...shell,
      onBack: listener => shell.onBack(() => !covered() && listener()),
    },
  };
}
