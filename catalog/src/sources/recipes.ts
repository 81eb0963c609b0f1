import { readdirSync } from 'node:fs';
import { basename, join } from 'node:path';
import { weightOf } from '@keto/core/quantities/weight';
import type { Finding } from '../problem';
import { slugOf } from '../words';
import { draftOf, type Draft, type Listed } from './draft';
import type { FoodTable } from './foods';
import { didYouMean } from './nearest';
import { handleOf, recipeSourceSchema, type RecipeSource } from './recipe-source';
import { readYaml, validate, type Checked } from './yaml-file';

/** What a recipe may refer to. */
export interface Tables {
  foods: FoodTable;
  categoryIds: readonly string[];
}

export function recipePaths(sourceDir: string): string[] {
  const dir = join(sourceDir, 'recipes');
  return readdirSync(dir)
    .filter((name) => /^[^.].*\.ya?ml$/.test(name))
    .sort()
    .map((name) => join(dir, name));
}

function lookUpFoods(
  source: RecipeSource,
  foods: FoodTable,
): { listed: Listed[]; findings: Finding[] } {
  const listed: Listed[] = [];
  const findings: Finding[] = [];
  source.ingredients.forEach((ingredient, position) => {
    const path = ['ingredients', position];
    const food = foods.get(ingredient.food);
    const weight = food ? weightOf(ingredient.amount, ingredient.unit, food) : null;
    if (!food) {
      findings.push({
        path,
        cause: `unknown food "${ingredient.food}"${didYouMean(ingredient.food, foods.keys())}`,
      });
    } else if (weight === null) {
      const units = ['g', ...Object.keys(food.measures)].join(', ');
      findings.push({
        path,
        cause: `${food.id} cannot be measured in "${ingredient.unit}"; it has ${units}`,
      });
    } else listed.push({ source: ingredient, food, weight });
  });
  return { listed, findings };
}

function* danglingNames(
  source: RecipeSource,
  path: string,
  categoryIds: readonly string[],
): Iterable<Finding> {
  if (!basename(path).startsWith(`${source.id}-`)) {
    yield { path: ['id'], cause: `name the file ${source.id}-${slugOf(source.title)}.yaml` };
  }
  for (const category of source.categories.filter((id) => !categoryIds.includes(id))) {
    yield {
      path: ['categories'],
      cause: `unknown category "${category}"${didYouMean(category, categoryIds)}`,
    };
  }
  const handles = source.ingredients.map(handleOf);
  for (const [position, handle] of handles.entries()) {
    if (handles.indexOf(handle) === position) continue;
    yield {
      path: ['ingredients', position],
      cause: `${handle} is listed twice; give this one a name with "as"`,
    };
  }
  for (const [position, { uses }] of source.steps.entries()) {
    for (const handle of uses.filter((used) => !handles.includes(used))) {
      const cause = `the step uses "${handle}", which is not listed${didYouMean(handle, handles)}`;
      yield { path: ['steps', position, 'uses'], cause };
    }
  }
}

export function readRecipe(path: string, tables: Tables): Checked<Draft> {
  const { value: file, problems: unreadable } = readYaml(path);
  if (!file) return { problems: unreadable };
  const { value: source, problems: malformed } = validate(file, recipeSourceSchema, file.data);
  if (!source) return { problems: malformed };
  const { listed, findings } = lookUpFoods(source, tables.foods);
  findings.push(...danglingNames(source, path, tables.categoryIds));
  return findings.length > 0
    ? { problems: findings.map(file.place) }
    : { value: draftOf(file, source, listed) };
}
