type Intersection<Union> = (Union extends unknown ? (value: Union) => void : never) extends (
  value: infer Result,
) => void
  ? Result
  : never;

/** Merges the top-level sections of `files`, so that several features can add to `errors`. */
export function mergeTranslations<Files extends Record<string, object>[]>(
  ...files: Files
): Intersection<Files[number]> {
  const sections: Record<string, object> = {};
  for (const [name, section] of files.flatMap((file) => Object.entries(file))) {
    sections[name] = { ...sections[name], ...section };
  }
  return sections as Intersection<Files[number]>;
}
