import { join } from 'node:path';
import { categorySchema } from '@keto/core/catalog/schema';
import * as z from 'zod';
import { readYaml, validate, type Checked } from './yaml-file';

const categorySourceSchema = z.strictObject({
  ...categorySchema.pick({ id: true, name: true }).shape,
  atLeast: z.int().nonnegative().default(0),
  mustInclude: z.array(z.string().min(1)).default([]),
});
export type CategorySource = z.infer<typeof categorySourceSchema>;

const categoriesSchema = z
  .array(categorySourceSchema)
  .refine(
    (all) => new Set(all.map(({ id }) => id)).size === all.length,
    'two categories have the same id',
  );

export function readCategories(sourceDir: string): Checked<CategorySource[]> {
  const { value: file, problems } = readYaml(join(sourceDir, 'categories.yaml'));
  return file ? validate(file, categoriesSchema, file.data) : { problems };
}
