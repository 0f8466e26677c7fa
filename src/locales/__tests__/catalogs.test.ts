import { de } from "../de";
import { en } from "../en";
import { hu } from "../hu";

/** Returns each text of catalog under its dotted key. */
function flattenCatalog(catalog: object, prefix = ""): [string, string][] {
  return Object.entries(catalog).flatMap(([key, value]) =>
    typeof value === "string" ? [[prefix + key, value]] : flattenCatalog(value, `${prefix}${key}.`),
  );
}

function getPlaceholdersByKey(catalog: object) {
  const entries = flattenCatalog(catalog).map(([key, text]) => [
    key,
    new Set(text.match(/{{.+?}}|<\w+>/g)),
  ]);
  return Object.fromEntries(entries);
}

it.each(Object.entries({ hu, de }))(
  "%s has the keys and placeholders of en",
  (_language, catalog) => {
    expect(getPlaceholdersByKey(catalog)).toEqual(getPlaceholdersByKey(en));
  },
);

it.each(Object.entries({ en, hu, de }))("%s has no empty text", (_language, catalog) => {
  expect(flattenCatalog(catalog).filter(([, text]) => text.trim() === "")).toEqual([]);
});
