import { missingFromRecipe, platingSchema, type Plating } from '@keto/renderer/plating/description';
import type { Draft } from '../sources/draft';
import { validate, type Checked } from '../sources/yaml-file';

/** A recipe's plating description, if it has one. It may draw nothing that the recipe lacks. */
export function platingOf({ file, source, listed }: Draft): Checked<Plating | undefined> {
  if (source.picture === undefined) return { value: undefined };
  const { value: plating, problems } = validate(file, platingSchema, source.picture, ['picture']);
  if (problems) return { problems };
  const missing = missingFromRecipe(
    plating,
    listed.map(({ food }) => food.id),
  );
  if (missing.length === 0) return { value: plating };
  return {
    problems: missing.map((lack) =>
      file.place({ path: ['picture'], cause: `the picture shows what the recipe lacks: ${lack}` }),
    ),
  };
}
