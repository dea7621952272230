import { useCallback, useEffect, useState } from 'react';
import { Image } from 'react-native';
import { useServices } from '@/hooks/useServices';
import type { Size } from './viewpoint';

/** Its size is in pixels. */
export interface Photo extends Size {
  uri: string;
}

interface PhotoState {
  /** Absent while it loads, and when it is missing. */
  photo?: Photo;
  missing: boolean;
  /** For the `Image`, which may find the file damaged past its header. */
  onError: () => void;
}

export function usePhoto(path: string): PhotoState {
  const { files } = useServices();
  const [photo, setPhoto] = useState<Photo | null>();
  const onError = useCallback(() => setPhoto(null), []);

  useEffect(() => {
    files.imageUri(path).then(uri => {
      if (uri) {
        Image.getSize(
          uri,
          (width, height) => setPhoto({ uri, width, height }),
          onError,
        );
      } else {
        onError();
      }
    }, onError);
  }, [files, path, onError]);

  return { photo: photo ?? undefined, missing: photo === null, onError };
}
