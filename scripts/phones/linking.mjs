/**
 * Each library is `{ name, files, codegenName }`, with the names in its top folder.
 * `linked` is autolinking's answer, and `generated` the names of what codegen wrote.
 */
export function linkingFaults(platform, libraries, linked, generated) {
  return libraries
    .filter(({ files }) =>
      files.some(file => file === 'android' || file.endsWith('.podspec')),
    )
    .flatMap(({ name, codegenName }) => {
      if (!linked[name]?.platforms[platform]) {
        return `${name} has native code, but is not autolinked.`;
      }
      if (codegenName && !generated.includes(codegenName)) {
        return `Codegen wrote nothing for ${name}.`;
      }
      return [];
    });
}
