// Metro defers named imports only, so this default import has a file of its own.
import Share from 'react-native-share';
import { fileUri } from './sandbox';

/** True once a target is chosen. React Native's own `Share` takes one file at most. */
export async function shareSeveral(
  paths: readonly string[],
  title: string,
): Promise<boolean> {
  // No type: Android works it out from the names, and widens it when they differ.
  const { success } = await Share.open({
    urls: paths.map(fileUri),
    title,
    failOnCancel: false,
  });
  return success;
}
