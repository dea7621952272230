import { XMLParser } from 'fast-xml-parser';

// What the release build may hold. docs/phones.md gives the reason for each.
const EXPECTED = [
  'CAMERA',
  'POST_NOTIFICATIONS',
  'RECEIVE_BOOT_COMPLETED',
  'USE_BIOMETRIC',
  'USE_FINGERPRINT',
  'VIBRATE',
  'WAKE_LOCK',
].map(name => `android.permission.${name}`);

const parser = new XMLParser({
  ignoreAttributes: false,
  attributeNamePrefix: '',
  removeNSPrefix: true,
});

function permissionsIn(xml) {
  const { manifest } = parser.parse(xml, true);
  return ['uses-permission', 'uses-permission-sdk-23'].flatMap(tag =>
    [manifest[tag] ?? []].flat().map(entry => ({ tag, ...entry })),
  );
}

/** Each manifest is `{ path, xml }`. Only the app's own can remove a permission for certain. */
export function permissionFaults(appManifests, libraryManifests) {
  const removals = appManifests
    .flatMap(({ xml }) => permissionsIn(xml))
    .filter(({ node }) => node === 'remove');
  const isUnwanted = ({ tag, name, node }) =>
    node !== 'remove' &&
    !EXPECTED.includes(name) &&
    !removals.some(removal => removal.tag === tag && removal.name === name);

  return [...appManifests, ...libraryManifests].flatMap(({ path, xml }) =>
    permissionsIn(xml)
      .filter(isUnwanted)
      .map(
        ({ name }) =>
          `${path} adds ${name}, which we neither expect nor remove.`,
      ),
  );
}
